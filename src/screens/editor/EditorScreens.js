import { useState } from 'react';

import { NotFound } from '../../components/NotFound.js';
import { getRecipeVersion } from '../../domain/book.js';
import { createDraft, createOwnRecipeDraft, EMPTY_RECIPE } from '../../domain/draft.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useFormat } from '../../hooks/useLocale.js';
import { selectCatalogue, selectRecipe } from '../../store/selectors.js';
import { RecipeEditor } from './RecipeEditor.js';

function AdaptationEditor({ recipe }) {
  const format = useFormat();
  const { t, language } = format;
  const { saveAdaptation, deleteAdaptation } = useActions();
  return (
    <RecipeEditor
      title={t('editor.adaptTitle')}
      subtitle={`${recipe.name[language]} · ${t('recipe.myVersion')}`}
      baseRecipe={getRecipeVersion(recipe, 'original')}
      createInitialDraft={() => createDraft(recipe, format)}
      onSave={(fields) => ({ id: recipe.id, ...saveAdaptation(recipe.id, fields) })}
      onDiscard={recipe.original && (() => deleteAdaptation(recipe.id))}
    />
  );
}

/** Edits the own recipe with `id`, or without one creates a recipe that starts as `recipe`. */
function OwnRecipeEditor({ id, recipe }) {
  const format = useFormat();
  const { saveOwnRecipe } = useActions();
  const catalogue = useUserState(selectCatalogue);
  return (
    <RecipeEditor
      title={format.t(id ? 'editor.editTitle' : 'editor.newTitle')}
      baseRecipe={recipe}
      createInitialDraft={() => createOwnRecipeDraft(recipe, catalogue.recipes, format)}
      onSave={(fields) => saveOwnRecipe({ id, ...fields })}
    />
  );
}

/** Returns the recipe as it was when the editor opened, so a sync cannot take a draft away. */
function useOpenedRecipe(id) {
  const [recipe] = useState(useUserState((state) => selectRecipe(state, id)));
  return recipe;
}

export function EditRecipeScreen({ route }) {
  const recipe = useOpenedRecipe(route.params.id);
  if (!recipe) return <NotFound />;
  return recipe.isOwn ? (
    <OwnRecipeEditor id={recipe.id} recipe={recipe} />
  ) : (
    <AdaptationEditor recipe={recipe} />
  );
}

export function NewRecipeScreen({ route }) {
  const sourceRecipe = useOpenedRecipe(route.params?.from);
  return (
    <OwnRecipeEditor
      recipe={sourceRecipe ? getRecipeVersion(sourceRecipe, route.params.version) : EMPTY_RECIPE}
    />
  );
}
