const tests = '/test/';

module.exports = {
  forbidden: [
    {
      name: 'apps-do-not-import-each-other',
      from: { path: '^apps/([^/]+)/', pathNot: tests },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    { name: 'contract-imports-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
    {
      name: 'product-imports-no-tooling',
      from: { path: '^(apps|packages)/', pathNot: tests },
      to: { path: ['^(dev|e2e|bench)/', '^(apps|packages)/[^/]+/test/'] },
    },
    {
      name: 'only-entry-points-import-adapters',
      from: { path: '^apps/[^/]+/src/', pathNot: ['/adapters/', '^apps/server/src/main\\.ts$'] },
      to: { path: '^apps/[^/]+/src/adapters/' },
    },
    {
      name: 'rules-know-nothing-of-http',
      from: { path: '^apps/server/src/features/' },
      to: { path: ['^apps/server/src/http/', 'node_modules/fastify/'] },
    },
    {
      name: 'ui-and-api-import-no-feature',
      from: { path: '^apps/mobile/src/(ui|api)/' },
      to: { path: '^apps/mobile/src/(features|app)/' },
    },
    { name: 'no-file-cycles', from: {}, to: { circular: true } },
    {
      name: 'no-feature-cycles',
      scope: 'folder',
      from: { path: '^apps/[^/]+/src/features/[^/]+$' },
      to: { circular: true },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
