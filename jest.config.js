const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'standard-navigation',
];

const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone', '<rootDir>/src'],
    moduleNameMapper: { '\\.svg$': '<rootDir>/test/fakes/svgIcon.js' },
    transformIgnorePatterns,
  };
}

export default {
  maxWorkers: '100%',
  // The first render of the app transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit', '<rootDir>/src'],
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
