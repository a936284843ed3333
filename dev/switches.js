const STORAGE_KEY = 'dev-switches';
const SWITCH_NAMES = ['cloud', 'catalogue', 'storage', 'seed', 'fontScale'];

/**
 * Reads the stand-in switches from the address, such as `/?cloud=signed-out`. They last for the
 * browser tab, because navigation rewrites the address.
 */
export function readSwitches() {
  const switches = JSON.parse(sessionStorage.getItem(STORAGE_KEY)) ?? {};
  const url = new URL(window.location.href);
  for (const name of SWITCH_NAMES) {
    if (url.searchParams.has(name)) switches[name] = url.searchParams.get(name);
    url.searchParams.delete(name);
  }
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(switches));
  window.history.replaceState(window.history.state, '', url);
  return switches;
}
