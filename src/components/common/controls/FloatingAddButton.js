import { StyleSheet } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import IconButton from './IconButton.js';

/** Outside the tabs, pass the bottom safe-area inset as `bottomInset`. */
export default function FloatingAddButton({ label, bottomInset = 0, onPress }) {
  return (
    <IconButton
      icon="add"
      variant="primary"
      size="floating"
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom: SPACING.lg + bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.lg, boxShadow: '0 6px 16px rgba(0,0,0,0.24)' },
});
