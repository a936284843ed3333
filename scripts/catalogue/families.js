/** Returns the recipes of `families`, or of every family if it is empty. */
export function selectRecipes(recipesByFamily, families) {
  const knownFamilies = Object.keys(recipesByFamily);
  const unknownFamily = families.find((family) => !knownFamilies.includes(family));
  if (unknownFamily) {
    throw new Error(
      `Unknown family "${unknownFamily}"; expected one of ${knownFamilies.join(', ')}`,
    );
  }
  return (families.length > 0 ? families : knownFamilies).flatMap(
    (family) => recipesByFamily[family],
  );
}
