import { PILL_RADIUS } from '../constants/layout.js';
import { useLocale } from '../hooks/useLocale.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { FramedInput } from './TextField.js';

export function SearchField({ label, value, onChangeText, style, ...props }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <FramedInput
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={[styles.frame, style]}
      style={styles.input}
      leading={<Icon name="search" size={22} color="onSurfaceVariant" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            size={20}
            color="onSurfaceVariant"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingLeft: 13,
    borderRadius: PILL_RADIUS,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  input: { paddingHorizontal: 8 },
}));
