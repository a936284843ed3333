import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { FieldError } from '../../components/TextField.js';

/** Adds a line or a step. At the limit it shows `limitMessage` instead. */
export function AddItemButton({ label, isAtLimit, limitMessage, emptyError, onAdd }) {
  const [wasRefused, setWasRefused] = useState(false);

  function handlePress() {
    setWasRefused(isAtLimit);
    if (!isAtLimit) onAdd();
  }

  return (
    <View>
      <Button
        mode="text"
        icon="addCircle"
        label={label}
        style={styles.button}
        onPress={handlePress}
      />
      <FieldError message={wasRefused && isAtLimit ? limitMessage : emptyError} />
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: -6 } });
