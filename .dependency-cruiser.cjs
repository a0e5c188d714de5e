const TEST_FILE = '\\.test\\.tsx?$';
const MOBILE = '^apps/mobile/src';
const SERVER = '^apps/server/src';

function forbidImports(name, fromPath, toPath, exceptions = {}) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: [TEST_FILE, ...(exceptions.from ?? [])] },
    to: { path: toPath, ...(exceptions.to && { pathNot: exceptions.to }) },
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImports(
      'no-dev-code-in-production',
      '^(apps|packages)/',
      '^(dev|test|scripts|benchmarks)/',
    ),
    forbidImports('no-apps-in-packages', '^packages/', '^apps/'),
    forbidImports('no-imports-between-apps', '^apps/([^/]+)/', '^apps/', { to: ['^apps/$1/'] }),
    forbidImports('features-only-through-index', '^(apps/[^/]+/src/features)/([^/]+)/', '^$1/', {
      to: ['^$1/$2/', '^$1/[^/]+/index\\.ts$'],
    }),
    forbidImports('adapters-only-in-entry-points', '^apps/[^/]+/src/', '/src/adapters/', {
      from: ['/src/adapters/', `${SERVER}/(main|config)\\.ts$`],
    }),
    forbidImports(
      'no-runtime-in-features',
      `${MOBILE}/features/`,
      `${MOBILE}/(runtime|navigation)/`,
    ),
    forbidImports(
      'no-features-in-account',
      `${MOBILE}/account/`,
      `${MOBILE}/(runtime|navigation|features)/`,
    ),
    forbidImports(
      'no-upward-imports-on-phone',
      `${MOBILE}/(api|components|database|formatting|services|sync|theme)/`,
      `${MOBILE}/(runtime|navigation|features|account|sync)/`,
      { to: [`${MOBILE}/$1/`] },
    ),
    forbidImports(
      'no-upward-imports-on-server',
      `${SERVER}/(database|http|services)/`,
      `${SERVER}/features/`,
    ),
  ],
  options: {
    exclude: 'node_modules|/generated/|/\\.expo/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
