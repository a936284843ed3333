import { TouchableRipple } from 'react-native-paper';

/** The pressable surface of a chip or a segment. */
export function Selectable(props) {
  return <TouchableRipple borderless {...props} />;
}
