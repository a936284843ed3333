import { NotFound } from '../../components/NotFound.js';
import { RecipeGrid } from '../../components/RecipeGrid.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useUserState } from '../../hooks/useApp.js';
import { selectIngredient, selectRecipesByIngredientId } from '../../store/selectors.js';
import { IngredientProfile } from './IngredientProfile.js';
import { OwnIngredientActions } from './OwnIngredientActions.js';

export function IngredientScreen({ route }) {
  const { id } = route.params;
  const ingredient = useUserState((state) => selectIngredient(state, id));
  const recipes = useUserState(selectRecipesByIngredientId).get(id) ?? [];
  if (!ingredient) return <NotFound />;

  return (
    <Screen>
      <ScreenHeader>
        {ingredient.isOwn && <OwnIngredientActions id={id} recipeCount={recipes.length} />}
      </ScreenHeader>
      <RecipeGrid
        recipes={recipes}
        ListHeaderComponent={
          <IngredientProfile ingredient={ingredient} recipeCount={recipes.length} />
        }
      />
    </Screen>
  );
}
