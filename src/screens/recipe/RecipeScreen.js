import { NotFound } from '../../components/NotFound.js';
import { useUserState } from '../../hooks/useApp.js';
import { selectRecipe } from '../../store/selectors.js';
import { RecipeDetail } from './RecipeDetail.js';

export function RecipeScreen({ route }) {
  const recipe = useUserState((state) => selectRecipe(state, route.params.id));
  return recipe ? <RecipeDetail key={recipe.id} recipe={recipe} /> : <NotFound />;
}
