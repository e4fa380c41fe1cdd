import { Pressable, StyleSheet } from 'react-native';
import { CONTROL_SIZES } from '../../../utils/theme.js';

/** The base of every control: a role, an accessible `label`, a 44-point target and press feedback. */
export default function AppPressable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: CONTROL_SIZES.minimum, minHeight: CONTROL_SIZES.minimum },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
