const TESTS = '\\.test\\.tsx?$|/test/|^(e2e|bench)/';
const APP = '^apps/mobile/src';

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule(
      'core-is-pure',
      { path: '^packages/core/src', pathNot: TESTS },
      { pathNot: '^packages/core/src|node_modules/(zod|jsonc-parser)/' },
    ),
    rule(
      'apps-never-import-each-other',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    rule(
      'features-keep-to-themselves',
      { path: `${APP}/features/([^/]+)/` },
      { path: `${APP}/features/`, pathNot: `${APP}/features/$1/` },
    ),
    rule(
      'only-routes-import-features',
      { path: APP, pathNot: `${APP}/(app|shell|features)/|${TESTS}` },
      { path: `${APP}/features/` },
    ),
    rule(
      'only-entry-points-name-adapters',
      { path: APP, pathNot: `${APP}/adapters/|${TESTS}` },
      { path: `${APP}/adapters/` },
    ),
    rule(
      'primitives-stand-alone',
      { path: `${APP}/ui/`, pathNot: TESTS },
      { path: APP, pathNot: `${APP}/ui/` },
    ),
    rule(
      'product-never-imports-dev-or-tests',
      { pathNot: `(^|/)dev/|${TESTS}` },
      { path: `(^|/)dev/|${TESTS}`, pathNot: 'node_modules' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dev/)?(dist|out)/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: '.dependency-cruiser.resolve.cjs' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
