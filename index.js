import { registerRootComponent } from 'expo';

import { App } from './App.js';
import { backupFiles } from './src/data/backup/backupFiles';
import { catalogue } from './src/data/catalogue.js';
import { deviceStorage } from './src/data/storage/deviceStorage';
import { createPlatformSyncStore } from './src/data/sync/platformSyncStore';

const syncStore = createPlatformSyncStore();

function ProductionApp() {
  return (
    <App
      storage={deviceStorage}
      syncStore={syncStore}
      backupFiles={backupFiles}
      catalogue={catalogue}
    />
  );
}

registerRootComponent(ProductionApp);
