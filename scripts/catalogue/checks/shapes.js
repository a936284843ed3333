import * as v from 'valibot';
import { collectProblems } from '../entries.js';
import { IngredientSchema, RecipeSchema, TipSchema } from '../schemas.js';

function validateEntries(kind, entries, schema) {
  return {
    validEntries: entries.filter((entry) => v.is(schema, entry)),
    problems: collectProblems(kind, entries, (entry) => {
      const { issues = [] } = v.safeParse(schema, entry);
      return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
    }),
  };
}

/** Returns the schema violations, and the catalogue without the entries that have any. */
export function validateShapes(catalogue) {
  const recipes = validateEntries('recipe', catalogue.recipes, RecipeSchema);
  const ingredients = validateEntries('ingredient', catalogue.ingredients, IngredientSchema);
  const tips = validateEntries('tip', catalogue.tips, TipSchema);
  return {
    validCatalogue: {
      recipes: recipes.validEntries,
      ingredients: ingredients.validEntries,
      tips: tips.validEntries,
    },
    shapeProblems: [...recipes.problems, ...ingredients.problems, ...tips.problems],
  };
}
