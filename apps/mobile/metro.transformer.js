const { Buffer } = require('node:buffer');
const { getDefaultConfig } = require('expo/metro-config');

const expo = require(getDefaultConfig(__dirname).transformerPath);

/** Metro writes JSON out as an object literal. That suits Hermes, but a browser reads a string far quicker. */
function transform(config, projectRoot, filename, data, options) {
  if (options.platform !== 'web' || !filename.endsWith('.json'))
    return expo.transform(config, projectRoot, filename, data, options);
  const json = JSON.stringify(JSON.parse(new TextDecoder().decode(data)));
  const code = Buffer.from(`module.exports = JSON.parse(${JSON.stringify(json)});`);
  return expo.transform(config, projectRoot, `${filename}.js`, code, options);
}

module.exports = { ...expo, transform };
