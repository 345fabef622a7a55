/** Their index files load every part at launch: inline requires cannot put off a default or namespace export. */
const LOADS_WHOLE = /node_modules[/\\](react-native-web|react-native-screens|css-in-js-utils|zod)[/\\]/;

const lazily = {
  test: (file = '') => LOADS_WHOLE.test(file),
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['@babel/plugin-transform-modules-commonjs', { lazy: () => true }],
  ],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  overrides: api.caller((caller) => caller?.platform === 'web') ? [lazily] : [],
});
