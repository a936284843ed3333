import { Platform, Pressable, StyleSheet } from 'react-native';

const TOGGLE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Returns the props that make Space activate a toggle; react-native-web does so for buttons only. */
function getSpaceKeyProps(role, onPress) {
  if (Platform.OS !== 'web' || !TOGGLE_ROLES.includes(role)) return null;
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: it has a role and fades while pressed. */
export function Touchable({ role = 'button', style, onPress, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={onPress}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(!disabled && getSpaceKeyProps(role, onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.4 } });
