import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import { FormScrollContext } from './FormScrollContext.js';

/**
 * The label above an input, and its error or hint below. The field scrolls into view when it gets an
 * error, and when it grows while `isExpanded`.
 */
export default function Field({ label, hint, error, isExpanded = false, children }) {
  const scrollToField = useContext(FormScrollContext);
  const fieldRef = useRef(null);

  useEffect(() => {
    if (!error) return;
    AccessibilityInfo.announceForAccessibility(error);
    scrollToField?.(fieldRef.current);
  }, [error, scrollToField]);

  function scrollIfExpanded() {
    if (isExpanded) scrollToField?.(fieldRef.current);
  }

  return (
    <View ref={fieldRef} collapsable={false} onLayout={scrollIfExpanded} style={styles.field}>
      {label && (
        <AppText variant="small" weight="bold">
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
