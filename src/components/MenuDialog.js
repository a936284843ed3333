import { StyleSheet } from 'react-native';

import { AppDialog, DialogBody } from './AppDialog.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** `items` is a list of `{ label, icon, color, onPress }`; falsy entries are skipped. */
export function MenuDialog({ title, items, onDismiss }) {
  return (
    <AppDialog title={title} onDismiss={onDismiss}>
      <DialogBody isPadded={false}>
        {items.filter(Boolean).map(({ label, icon, color, onPress, ...props }) => (
          <Touchable
            key={label}
            style={styles.item}
            onPress={() => {
              onDismiss();
              onPress();
            }}
            {...props}
          >
            <Icon name={icon} color={color ?? 'primary'} />
            <AppText variant="bodyLarge" color={color}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </DialogBody>
    </AppDialog>
  );
}

/** A menu that selects one of `values`. */
export function ChoiceDialog({ title, values, selectedValue, getLabel, onChange, onDismiss }) {
  const items = values.map((value) => ({
    role: 'radio',
    'aria-checked': value === selectedValue,
    icon: value === selectedValue ? 'checkCircle' : 'circle',
    label: getLabel(value),
    onPress: () => onChange(value),
  }));
  return <MenuDialog title={title} items={items} onDismiss={onDismiss} />;
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 6,
  },
});
