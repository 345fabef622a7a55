// Tells dependency-cruiser what `@/` means in the app, in the one format that it reads aliases from.
module.exports = { resolve: { alias: { '@': require('node:path').resolve('apps/mobile/src') } } };
