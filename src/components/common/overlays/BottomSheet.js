import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import IconButton from '../controls/IconButton.js';

// The library calls onClose before it unmounts its Modal, and an unmounted Modal reports no dismissal.
const MODAL_DISMISSAL_MS = 100;

/**
 * `ref` has `openSheet()` and `closeSheet()`. iOS presents one modal at a time, so await
 * `closeSheet()` before opening another sheet, the share sheet or a system picker.
 */
export default function BottomSheet({ ref, title, onClose, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const sheetRef = useRef(null);
  const resolveCloseRef = useRef(null);

  function openSheet() {
    // The library would lift the sheet by the height of a keyboard that belongs to the screen behind.
    Keyboard.dismiss();
    sheetRef.current.show();
  }

  function closeSheet() {
    if (!sheetRef.current?.isOpen()) return Promise.resolve();
    return new Promise((resolve) => {
      resolveCloseRef.current = resolve;
      sheetRef.current.hide();
    });
  }

  function handleClose() {
    onClose?.();
    if (resolveCloseRef.current) setTimeout(resolveCloseRef.current, MODAL_DISMISSAL_MS);
  }

  useImperativeHandle(ref, () => ({ openSheet, closeSheet }));

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      defaultOverlayOpacity={0.55}
      onClose={handleClose}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: palette.outline }}
      containerStyle={{ ...styles.sheet, backgroundColor: palette.background }}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading" maxSize="barTitle" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: CORNER_RADII.sheet, borderTopRightRadius: CORNER_RADII.sheet },
  indicator: { width: 40, height: 4, marginTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
