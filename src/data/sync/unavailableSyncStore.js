import { SyncError } from './SyncError.js';

async function rejectAsUnavailable() {
  throw new SyncError('unavailable', 'This platform has no personal cloud');
}

/** The SyncStore of the web and of Expo Go. */
export const unavailableSyncStore = {
  hasPersonalCloud: false,
  subscribe: () => () => {},
  authorize: rejectAsUnavailable,
  connect: rejectAsUnavailable,
  pull: rejectAsUnavailable,
  push: rejectAsUnavailable,
  erase: rejectAsUnavailable,
};
