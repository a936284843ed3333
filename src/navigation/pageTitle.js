import { selectIngredient, selectRecipe } from '../store/selectors.js';

const APP_NAME = 'Ferah';

const TITLE_KEYS = {
  Filters: 'filters.title',
  NewRecipe: 'editor.newTitle',
  BuyNext: 'buyNext.title',
  Prep: 'prep.title',
  Shopping: 'shopping.title',
  Party: 'party.title',
  Avoid: 'avoid.title',
  NotFound: 'notFound.title',
};

/** Returns the browser's title for `route`. */
export function formatPageTitle(route, state, { t, language }) {
  if (!route || route.name === 'Tabs') return APP_NAME;
  const id = route.params?.id;
  if (!id) return `${t(TITLE_KEYS[route.name] ?? `tabs.${route.name}`)} · ${APP_NAME}`;

  const selectEntry = ['Ingredient', 'Homemade'].includes(route.name)
    ? selectIngredient
    : selectRecipe;
  return `${selectEntry(state, id)?.name[language] ?? t('notFound.title')} · ${APP_NAME}`;
}
