export const LINKING = {
  prefixes: ['ferah://'],
  config: {
    // A link opened cold has the tabs beneath it, so there is always a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: '',
          Bar: 'bar',
          Ingredients: 'ingredients',
          Tips: 'tips',
          Settings: 'settings',
        },
      },
      Filters: 'filters',
      Recipe: 'recipe/:id',
      EditRecipe: 'recipe/:id/adapt',
      Cook: 'recipe/:id/mix',
      Note: 'recipe/:id/note',
      NewRecipe: 'new-recipe',
      Ingredient: 'ingredient/:id',
      Homemade: 'ingredient/:id/make',
      BuyNext: 'bar/buy-next',
      Prep: 'bar/prep',
      Shopping: 'bar/shopping',
      Party: 'bar/party',
      Avoid: 'settings/avoid',
      NotFound: '*',
    },
  },
};
