import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { useIsAppLocked } from '../../../hooks/useAppLock.js';
import { closeDialog, useDialogStore } from '../../../store/dialog.js';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Card from '../cards/Card.js';
import Button from '../controls/Button.js';
import IconBadge from '../IconBadge.js';
import DialogWindow from './DialogWindow.js';

/** Renders the dialog of `showDialog`. */
export default function DialogHost() {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const dialog = useDialogStore((state) => state.dialog);
  const isAppLocked = useIsAppLocked();
  if (!dialog || isAppLocked) return null;
  const { icon, title, message, confirmLabel, cancelLabel, isDestructive } = dialog;
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.lg;

  return (
    <DialogWindow onRequestClose={() => closeDialog(false)}>
      <ScrollView
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={[styles.backdrop, { paddingVertical }]}
        alwaysBounceVertical={false}
      >
        <Card role="alertdialog" aria-label={title ?? message} style={styles.dialog}>
          {!hasLargeText && (
            <IconBadge icon={icon} color={isDestructive ? 'danger' : 'accent'} size={56} />
          )}
          {title && (
            <AppText role="heading" variant="heading" align="center" style={styles.text}>
              {title}
            </AppText>
          )}
          <AppText
            maxSize="message"
            color={title ? 'textMuted' : 'text'}
            align="center"
            style={styles.text}
          >
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => closeDialog(true)}
            />
            {cancelLabel && (
              <Button variant="secondary" label={cancelLabel} onPress={() => closeDialog(false)} />
            )}
          </View>
        </Card>
      </ScrollView>
    </DialogWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: CORNER_RADII.sheet,
  },
  text: { alignSelf: 'stretch' },
  buttons: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
});
