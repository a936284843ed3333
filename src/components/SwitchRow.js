import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon } from './Icon.js';
import { Row } from './Row.js';

/** The whole row is the switch; Paper's Switch only draws its state. */
export function SwitchRow({ icon, title, isOn, onChange, ...props }) {
  return (
    <Row
      isInset
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      leading={icon && <Icon name={icon} color="primary" />}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
