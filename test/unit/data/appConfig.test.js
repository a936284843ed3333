import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.dirname(require.resolve('../../../app.json'));

let manifest;
let entitlements;

function runExpoCommand(binaryName, commandArguments) {
  const binaryPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', binaryName);
  const output = execFileSync(process.execPath, [binaryPath, ...commandArguments, '--json'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(() => {
  const { modResults } = runExpoCommand('cli', ['config', '--type', 'introspect'])._internal;
  manifest = modResults.android.manifest.manifest;
  entitlements = modResults.ios.entitlements;
});

test('Android automatic backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the unused Android permissions are blocked', () => {
  expect(listPermissions({ isBlocked: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the app manifest requests only network access and vibration', () => {
  expect(listPermissions({ isBlocked: false })).toEqual(['INTERNET', 'VIBRATE']);
});

test('iOS is entitled to iCloud key-value storage', () => {
  expect(entitlements['com.apple.developer.ubiquity-kvstore-identifier']).toBe(
    '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
  );
});

test.each([
  ['ios', false],
  ['android', true],
])('on %s, Google sign-in is linked: %s', (platform, expected) => {
  const config = runExpoCommand('autolinking', ['react-native-config', '--platform', platform]);
  expect(config.dependencies).toHaveProperty('react-native-cloud-storage');
  expect('@react-native-google-signin/google-signin' in config.dependencies).toBe(expected);
});
