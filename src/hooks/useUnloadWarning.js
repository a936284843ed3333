/** A phone gives no notice before it closes an app. */
export function useUnloadWarning() {}
