import { MAX_VALUE_BYTES } from '../../../src/data/storage/capacity.js';
import {
  createDevice,
  createSyncedPair,
  listLiveKeys,
  restartDevice,
  syncInOrder,
} from './support/devices.js';
import { createLargeRecipeFieldsList, createRecipeFieldsList } from './support/sampleFields.js';

describe('with 1,000 own recipes', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice();
    device.saveRecords('ownRecipes', createRecipeFieldsList(1000));
    await device.retryWrites();
  });

  test('all of them survive a restart', async () => {
    expect(listLiveKeys(await restartDevice(device), 'ownRecipes')).toHaveLength(1000);
  });

  test('no stored value exceeds the Android row limit', () => {
    const texts = Object.values(device.storage.getEntries());
    expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(MAX_VALUE_BYTES);
  });

  test('another one is refused', () => {
    const result = device.saveRecords('ownRecipes', createRecipeFieldsList(1));
    expect(result).toEqual({ error: 'too-many' });
  });

  test('an existing one can be edited', () => {
    const [record] = Object.values(device.getState().records.ownRecipes);
    const result = device.saveRecords('ownRecipes', [{ ...record, name: 'Renamed' }]);
    expect(result).toEqual({ error: null });
  });

  test('a deleted one does not count', () => {
    device.deleteRecords('ownRecipes', listLiveKeys(device, 'ownRecipes').slice(0, 1));
    expect(device.saveRecords('ownRecipes', createRecipeFieldsList(1))).toEqual({ error: null });
  });

  test('an import of another one is refused', async () => {
    const source = await createDevice();
    source.saveRecords('ownRecipes', createRecipeFieldsList(1));
    const preview = device.previewBackup(source.exportBackup().text);
    expect(device.importBackup(preview)).toEqual({ error: 'too-many' });
  });
});

test('a save beyond the total limit changes nothing, even before earlier writes finish', async () => {
  const device = await createDevice();
  device.saveRecords('ownRecipes', createLargeRecipeFieldsList(100));
  const result = device.saveRecords('ownRecipes', createLargeRecipeFieldsList(50));
  expect(result).toEqual({ error: 'storage-full' });
  expect(listLiveKeys(device, 'ownRecipes')).toHaveLength(100);
});

test('the total limit counts data loaded at launch', async () => {
  const device = await createDevice();
  device.saveRecords('ownRecipes', createLargeRecipeFieldsList(100));
  const restarted = await restartDevice(device);
  const result = restarted.saveRecords('ownRecipes', createLargeRecipeFieldsList(50));
  expect(result).toEqual({ error: 'storage-full' });
});

test('a save beyond the limit of one key is refused', async () => {
  const text = 'ş'.repeat(2000);
  const notes = Array.from({ length: 500 }, (_, index) => ({ recipeId: `recipe-${index}`, text }));
  expect((await createDevice()).saveRecords('notes', notes)).toEqual({ error: 'storage-full' });
});

describe('when pulled records exceed the total limit', () => {
  let tablet;

  beforeEach(async () => {
    const pair = await createSyncedPair();
    tablet = pair.tablet;
    pair.phone.saveRecords('ownRecipes', createLargeRecipeFieldsList(75));
    tablet.saveRecords('ownRecipes', createLargeRecipeFieldsList(75));
    await syncInOrder(pair.phone, tablet);
  });

  test('the round reports storage-full', () => {
    expect(tablet.getState().syncState).toBe('error');
    expect(tablet.getState().storageProblem).toBe('storage-full');
  });

  test('sync resumes after the user deletes records', async () => {
    tablet.deleteRecords('ownRecipes', listLiveKeys(tablet, 'ownRecipes'));
    await tablet.syncNow();
    expect(tablet.getState().syncState).toBe('idle');
    expect(tablet.getState().storageProblem).toBeNull();
  });
});
