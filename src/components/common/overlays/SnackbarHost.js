import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { hideSnackbar, useSnackbarStore } from '../../../store/snackbar.js';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import AppPressable from '../controls/AppPressable.js';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
// Above the tab bar and the floating button, and above a screen's footer.
const BOTTOM_OFFSET = 152;

/** Renders the message of `showSnackbar`. */
export default function SnackbarHost() {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const snackbar = useSnackbarStore((state) => state.snackbar);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timerId = setTimeout(
      hideSnackbar,
      snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  // The page's colours are inverted, so that the message cannot be mistaken for a button.
  const colors = { backgroundColor: palette.text };

  function runAction() {
    hideSnackbar();
    action.onPress();
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View
        role="status"
        style={[
          styles.snackbar,
          colors,
          hasLargeText && styles.flexWrap,
          !action && styles.noPointerEvents,
        ]}
      >
        <AppText variant="small" color="background" maxSize="control" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <AppPressable label={action.label} onPress={runAction} style={styles.action}>
            <AppText variant="small" weight="bold" color="accentInverse" maxSize="control">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: 20,
    borderWidth: 1,
    borderRadius: CORNER_RADII.card,
  },
  flexWrap: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  noPointerEvents: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { alignItems: 'center', justifyContent: 'center' },
});
