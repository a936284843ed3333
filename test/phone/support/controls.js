import { screen, userEvent, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { waitForDeferredContent } from './phone.js';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// `scope` is `screen` or a result of `within`.

export async function pressControl(role, name, scope = screen) {
  await userEvent.press(scope.getByRole(role, { name }));
  await waitForDeferredContent();
}

export function pressButton(name, scope) {
  return pressControl('button', name, scope);
}

export function openTab(name, scope) {
  return pressControl(TAB_ROLE, name, scope);
}

export function replaceText(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

/** Kitchen basics repeats some ingredients above the checklist, so the row is the last match. */
export function getChecklistRow(name, scope = screen) {
  return scope.getAllByRole('checkbox', { name }).at(-1);
}

export async function toggleIngredients(names, scope) {
  for (const name of names) await userEvent.press(getChecklistRow(name, scope));
}

/** Returns the queries of the ingredient list on Recipe Detail. */
export function getLineList() {
  return within(screen.getByLabelText('Ingredients'));
}
