import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { TOUCH_TARGET } from '../constants/layout.js';
import { useAlertAnnouncement } from '../hooks/useAnnouncement.js';
import { createThemedStyles, useTheme } from '../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

/** A themed TextInput without a frame. */
export function BareInput({ label, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...props}
    />
  );
}

/** An input whose frame shows focus and validity. `leading` and `trailing` sit inside the frame. */
export function FramedInput({
  isInvalid,
  leading,
  trailing,
  frameStyle,
  style,
  multiline,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        isFocused && styles.focusedFrame,
        isInvalid && styles.invalidFrame,
      ]}
    >
      {leading}
      <BareInput
        aria-invalid={isInvalid}
        multiline={multiline}
        // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
        scrollEnabled={multiline ? false : undefined}
        style={[styles.framedInput, multiline && styles.multilineInput, style]}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function FieldError({ message }) {
  const styles = useStyles();
  useAlertAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert" size={16} color="error" />
      <AppText variant="bodySmall" color="error">
        {message}
      </AppText>
    </View>
  );
}

export function TextField({ label, error, style, inputStyle, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="labelLarge">{label}</AppText>
      <FramedInput label={label} isInvalid={Boolean(error)} style={inputStyle} {...props} />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingVertical: 0,
    fontSize: 16,
    color: colors.onSurface,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 10,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidFrame: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  framedInput: { flex: 1, paddingHorizontal: 12, outlineWidth: 0, outlineStyle: 'solid' },
  // Phones grow a multiline input with its text; `fieldSizing` asks browsers to do the same.
  multilineInput: {
    paddingVertical: 10,
    lineHeight: 22,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  },
  error: { flexDirection: 'row', gap: 6 },
}));
