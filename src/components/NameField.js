import { MAX_NAME_LENGTH } from '../constants/limits.js';
import { useLocale } from '../hooks/useLocale.js';
import { TextField } from './TextField.js';

/**
 * `error` is a result of `validateText`. The input is uncontrolled because a controlled value
 * reaches a dialog's portal a render late and moves the cursor.
 */
export function NameField({ name, error, onChange }) {
  const { t } = useLocale();
  return (
    <TextField
      label={t('editor.name')}
      defaultValue={name}
      error={error && t(`nameErrors.${error}`, { max: MAX_NAME_LENGTH })}
      onChangeText={onChange}
    />
  );
}
