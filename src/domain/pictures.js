export function listRecipesInGlass(catalogueRecipes, glass) {
  return catalogueRecipes.filter((recipe) => recipe.glass === glass);
}

/** Returns `imageAsset` if it shows `glass`, otherwise the catalogue's first picture that does. */
export function getPictureForGlass(catalogueRecipes, glass, imageAsset) {
  const imageAssets = listRecipesInGlass(catalogueRecipes, glass).map(
    (recipe) => recipe.imageAsset,
  );
  return imageAssets.includes(imageAsset) ? imageAsset : imageAssets[0];
}
