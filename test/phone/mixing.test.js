import Slider from '@react-native-community/slider';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { DeviceEventEmitter, Platform, Share } from 'react-native';

import { activeTags } from '../fakes/keepAwake.js';
import {
  getLineList,
  openTab,
  pressButton,
  pressControl,
  replaceText,
  TAB_ROLE,
  toggleIngredients,
} from './support/controls.js';
import { advanceTime, launchApp, suspendApp, TABLET_WINDOW } from './support/phone.js';

jest.mock('expo-keep-awake', () => jest.requireActual('../fakes/keepAwake.js'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

describe('a bar that holds everything for Ayran', () => {
  beforeEach(async () => {
    await launchApp();
    await openTab('My Bar');
    await toggleIngredients(['Yogurt', 'Salt']);
  });

  test('lists it under Makeable now', () => {
    expect(within(screen.getByLabelText('Makeable now')).getByRole('button')).toHaveAccessibleName(
      'Ayran',
    );
  });

  test('gives only its card the badge', async () => {
    await openTab('Discover');
    expect(screen.getByRole('button', { name: /Can make/ })).toHaveAccessibleName(/^Ayran/);
  });

  test('makes nothing once an ingredient is unticked', async () => {
    await toggleIngredients(['Salt']);
    expect(screen.getByText('Add ingredients to see what you can make')).toBeOnTheScreen();
  });
});

describe('Discover', () => {
  beforeEach(() => launchApp());

  test('Reset restores the list after filters that match nothing', async () => {
    await pressButton('Filter');
    await pressControl('checkbox', 'Hard');
    await pressButton(/^Apply/);
    expect(screen.getByText('No drinks match these filters')).toBeOnTheScreen();

    await pressButton('Reset');
    expect(screen.getByText('3 drinks')).toBeOnTheScreen();
  });

  test('the prep time slider filters out slower drinks', async () => {
    await pressButton('Filter');
    const slider = screen.UNSAFE_getByType(Slider);
    await fireEventAsync(slider, 'valueChange', 5);
    await pressButton(/^Apply/);
    expect(screen.getByText('2 drinks')).toBeOnTheScreen();
  });

  test('a screen reader moves the prep time slider by one step', async () => {
    await pressButton('Filter');
    const slider = screen.getByRole('adjustable', { name: 'Maximum prep time' });
    await fireEventAsync(slider, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(slider).toHaveAccessibilityValue({ text: 'Up to 55 min' });
  });

  test('Surprise Me opens a recipe of the current results', async () => {
    await replaceText('Search drinks', 'church');
    await pressButton('Surprise Me');
    expect(screen.getByRole('heading', { name: 'Churchill' })).toBeOnTheScreen();
  });
});

describe('Recipe Detail in ounces for two servings', () => {
  beforeEach(async () => {
    await launchApp({ url: 'ferah://recipe/churchill' });
    await pressControl('radio', 'oz');
    await pressButton('More servings');
  });

  test('shows 30 ml as 2 oz', () => {
    expect(getLineList().getByRole('button', { name: /Lemon juice/ })).toHaveTextContent(/\D2 oz/);
  });

  test('shares those amounts through the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await pressButton('More actions');
    await pressButton('Share recipe');
    expect(Share.share).toHaveBeenCalledWith({
      message: expect.stringContaining('Lemon juice: 2 oz'),
    });
  });

  test('reports a failure of the share sheet', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Simulated share failure'));
    await pressButton('More actions');
    await pressButton('Share recipe');
    expect(screen.getByText(/^Sharing did not work/)).toBeOnTheScreen();
  });
});

describe('Cook Mode', () => {
  beforeEach(async () => {
    await launchApp({ url: 'ferah://recipe/ayran' });
    await pressButton('Start mixing');
  });

  test('keeps the screen awake until Finish', async () => {
    while (screen.queryByRole('button', { name: 'Next' })) await pressButton('Next');
    expect(activeTags.size).toBe(1);

    await pressButton('Finish');
    expect(screen.getByRole('button', { name: 'Start mixing' })).toBeOnTheScreen();
    expect(activeTags.size).toBe(0);
  });

  test('leaks no wake lock after time in the background', async () => {
    await suspendApp(1000);
    expect(activeTags.size).toBe(1);

    await pressButton('Close');
    expect(activeTags.size).toBe(0);
  });

  test('gives one light haptic on each step change', async () => {
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Back');
    expect(screen.getByRole('progressbar', { name: /^Step 2 of/ })).toBeOnTheScreen();
    expect(impactAsync.mock.calls).toEqual([['light'], ['light'], ['light']]);
  });
});

describe('a four-minute timer', () => {
  beforeEach(async () => {
    await launchApp({ url: 'ferah://recipe/arnold-palmer/mix' });
    await pressButton('Start timer · 4:00');
  });

  test('counts across a step change and time in the background', async () => {
    await advanceTime(10_000);
    await pressButton('Next');
    await suspendApp(110_000);
    await advanceTime(250);
    expect(screen.getByRole('timer')).toHaveTextContent(/2:00/);
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('ends with one haptic and a visible signal', async () => {
    await suspendApp(239_000);
    await advanceTime(1000);
    await advanceTime(1000);
    expect(screen.getByRole('timer')).toHaveTextContent(/Time’s up/);
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('that ran out in the background signals on return, outside Cook Mode too', async () => {
    await pressButton('Close');
    await suspendApp(300_000);
    expect(screen.getByText(/timer for step 1 has finished/)).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a link opened cold', () => {
  test.each([
    ['recipe/ayran', 'Ayran'],
    ['recipe/unknown', 'Not found'],
    ['ingredient/mint', 'Fresh mint'],
    ['bar/buy-next', 'Buy next'],
    ['bar/prep', 'With a little prep'],
    ['bar/shopping', 'Shopping list'],
    ['bar/party', 'Party plan'],
    ['settings/avoid', 'What I avoid'],
    ['unknown/path', 'Not found'],
  ])('ferah://%s shows "%s" and leads back to the tabs', async (path, heading) => {
    await launchApp({ url: `ferah://${path}` });
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();

    await pressButton('Go back');
    expect(screen.getByRole(TAB_ROLE, { name: 'Discover' })).toBeOnTheScreen();
  });

  test.each([
    ['ingredients', 'Ingredients'],
    ['tips', 'Tips'],
  ])('ferah://%s shows its tab', async (path, name) => {
    await launchApp({ url: `ferah://${path}` });
    expect(screen.getByRole(TAB_ROLE, { name })).toBeSelected();
  });

  test('shows the recipe on a tablet', async () => {
    await launchApp({ url: 'ferah://recipe/ayran', window: TABLET_WINDOW });
    expect(getLineList().getByText('120 ml')).toBeOnTheScreen();
  });
});

test('a dialog hides the screen behind it from screen readers until it closes', async () => {
  await launchApp({ url: 'ferah://settings' });
  await pressButton('Erase my data');
  expect(screen.queryByRole(TAB_ROLE, { name: 'Discover' })).toBeNull();

  await pressButton('Cancel');
  expect(screen.getByRole(TAB_ROLE, { name: 'Discover' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('the system back button', () => {
    const pressSystemBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    beforeEach(() => launchApp({ url: 'ferah://recipe/ayran' }));

    test('closes a dialog and leaves its screen open', async () => {
      await pressButton('More actions');
      await pressSystemBack();
      expect(screen.queryByRole('button', { name: 'Share recipe' })).not.toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Start mixing' })).toBeOnTheScreen();
    });

    test('asks before discarding a typed note', async () => {
      await pressButton('Edit note');
      await replaceText('My note', 'More salt');
      await pressSystemBack();
      expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
    });
  });
}
