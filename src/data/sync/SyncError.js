/**
 * A sync failure with a known cause. `reason` is 'unavailable', 'update-required',
 * 'erased-elsewhere', 'account-changed', 'cloud-full' or 'storage-full'.
 */
export class SyncError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'SyncError';
    this.reason = reason;
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new SyncError('unavailable', 'The sync round was aborted');
}
