import { MAX_NAME_LENGTH } from '../constants/limits.js';
import { useLocale } from '../hooks/useLocale.js';
import { TextField } from './TextField.js';

/** `error` is a result of `validateText`. */
export function NameField({ name, error, onChange }) {
  const { t } = useLocale();
  return (
    <TextField
      label={t('editor.name')}
      value={name}
      error={error && t(`nameErrors.${error}`, { max: MAX_NAME_LENGTH })}
      onChangeText={onChange}
    />
  );
}
