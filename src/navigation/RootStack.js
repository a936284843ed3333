import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';

import { NotFound } from '../components/NotFound.js';
import { OverlayHost } from '../components/Overlay';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { BuyNextScreen } from '../screens/bar/BuyNextScreen.js';
import { PrepScreen } from '../screens/bar/PrepScreen.js';
import { ShoppingScreen } from '../screens/bar/ShoppingScreen.js';
import { CookScreen } from '../screens/cook/CookScreen.js';
import { FilterSheet } from '../screens/discover/FilterSheet.js';
import { EditRecipeScreen, NewRecipeScreen } from '../screens/editor/EditorScreens.js';
import { HomemadeScreen } from '../screens/ingredients/HomemadeScreen.js';
import { IngredientScreen } from '../screens/ingredients/IngredientScreen.js';
import { PartyScreen } from '../screens/party/PartyScreen.js';
import { NoteScreen } from '../screens/recipe/NoteScreen.js';
import { RecipeScreen } from '../screens/recipe/RecipeScreen.js';
import { AvoidScreen } from '../screens/settings/AvoidScreen.js';
import { PUSHED_PRESENTATION, ScreenFrame } from './ScreenFrame';
import { ScreenLayout } from './ScreenLayout.js';
import { Tabs } from './Tabs.js';

const Stack = createNativeStackNavigator();

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

// A link to another recipe opens a second screen instead of replacing an unsaved draft.
const getRecipeId = ({ params }) => params.id;

// Each screen hosts its own dialogs, so that they appear above a native modal.
const renderScreenLayout = ({ route, children }) => (
  <OverlayHost>
    <ScreenLayout route={route}>{children}</ScreenLayout>
  </OverlayHost>
);

// Each tab has a ScreenLayout of its own.
const renderTabsLayout = ({ route, children }) => (
  <OverlayHost>
    <ScreenFrame route={route}>{children}</ScreenFrame>
  </OverlayHost>
);

// With inline requires, `getComponent` defers loading a screen's modules until it first opens.
export const RootStack = memo(function RootStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, presentation: PUSHED_PRESENTATION, animation }}
    >
      <Stack.Screen
        name="Tabs"
        component={Tabs}
        layout={renderTabsLayout}
        options={{ presentation: 'card' }}
      />
      <Stack.Screen name="Filters" getComponent={() => FilterSheet} options={SHEET_OPTIONS} />
      <Stack.Screen name="Recipe" getComponent={() => RecipeScreen} />
      <Stack.Screen name="EditRecipe" getId={getRecipeId} getComponent={() => EditRecipeScreen} />
      <Stack.Screen name="NewRecipe" getComponent={() => NewRecipeScreen} />
      <Stack.Screen name="Cook" getId={getRecipeId} getComponent={() => CookScreen} />
      <Stack.Screen name="Note" getId={getRecipeId} getComponent={() => NoteScreen} />
      <Stack.Screen name="Ingredient" getComponent={() => IngredientScreen} />
      <Stack.Screen name="Homemade" getComponent={() => HomemadeScreen} />
      <Stack.Screen name="BuyNext" getComponent={() => BuyNextScreen} />
      <Stack.Screen name="Prep" getComponent={() => PrepScreen} />
      <Stack.Screen name="Shopping" getComponent={() => ShoppingScreen} />
      <Stack.Screen name="Party" getComponent={() => PartyScreen} />
      <Stack.Screen name="Avoid" getComponent={() => AvoidScreen} />
      <Stack.Screen name="NotFound" getComponent={() => NotFound} />
    </Stack.Navigator>
  );
});
