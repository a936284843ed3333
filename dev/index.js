import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { App } from '../App.js';
import { backupFiles } from '../src/data/backup/backupFiles';
import { catalogue as realCatalogue } from '../src/data/catalogue.js';
import { deviceStorage } from '../src/data/storage/deviceStorage';
import { createMemoryStorage } from '../test/fakes/memoryStorage.js';
import { createMemorySyncStore } from '../test/fakes/memorySyncStore.js';
import { CATALOGUE_VARIANTS } from '../test/fixtures/catalogueVariants.js';
import { readSwitches } from './switches.js';

const SLOW_CLOUD_DELAY_MS = 60_000;

const switches = readSwitches();

const createCatalogue = CATALOGUE_VARIANTS[switches.catalogue];
const catalogue = createCatalogue?.(realCatalogue, Number(switches.seed ?? 1)) ?? realCatalogue;

const syncStore = createMemorySyncStore();
syncStore.setSignedOut(switches.cloud === 'signed-out');
syncStore.setDelayMs(switches.cloud === 'slow' ? SLOW_CLOUD_DELAY_MS : 0);

const failingStorage = createMemoryStorage();
failingStorage.setWriteFailure(true);
const storage = switches.storage === 'failing' ? failingStorage : deviceStorage;

// Browsers always report a font scale of 1; this shows the layouts that large text gets on a phone.
Dimensions.get('window').fontScale = Number(switches.fontScale ?? 1);

function DevApp() {
  return (
    <App storage={storage} syncStore={syncStore} backupFiles={backupFiles} catalogue={catalogue} />
  );
}

registerRootComponent(DevApp);
