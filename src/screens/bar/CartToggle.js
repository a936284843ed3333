import { IconButton } from '../../components/Button.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useTheme } from '../../hooks/useTheme.js';
import { selectShoppingIds } from '../../store/selectors.js';

export function CartToggle({ ingredient }) {
  const { t, language } = useLocale();
  const { colors } = useTheme();
  const { setOnShoppingList } = useActions();
  const isListed = useUserState((state) => selectShoppingIds(state).has(ingredient.id));
  return (
    <IconButton
      role="checkbox"
      aria-checked={isListed}
      label={t('shopping.toggle', { name: ingredient.name[language] })}
      icon={isListed ? 'cartCheck' : 'cartAdd'}
      size={22}
      color={isListed ? 'onTertiary' : 'tertiary'}
      style={{ backgroundColor: isListed ? colors.tertiary : colors.background }}
      onPress={() => setOnShoppingList([ingredient.id], !isListed)}
    />
  );
}
