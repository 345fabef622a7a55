/** Packages that ship untranspiled modules. */
const MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@legendapp',
  'lucide-react-native',
  'd3-',
  'internmap',
  'nanoid',
  '@noble',
];

function project(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babel = ['babel-jest', { plugins, caller }];
  return {
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${MODULES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    testPathIgnorePatterns: ['<rootDir>/plugins/'],
    setupFiles: ['<rootDir>/test/native-modules.js'],
  };
}

const nativeConfig = {
  displayName: 'Config',
  roots: ['<rootDir>/plugins'],
  transform: { '\\.ts$': 'babel-jest' },
};

// Expo's own fetch is native code. Without it the tests have Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  maxWorkers: '100%',
  testTimeout: 400_000,
  projects: [project('ios'), project('android'), nativeConfig],
};
