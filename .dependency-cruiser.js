const SHIPPED = '^(index\\.tsx|app/|src/|core/src/|server/src/)';
const TEST_FILE = '\\.(test|spec)\\.tsx?$|^(core|server)/.*/test/';

/** Forbids every non-test module that matches `fromPath` to import a module that matches `to`. */
function forbidImports(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_FILE }, to };
}

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-unresolved-imports',
      severity: 'error',
      // This entry point imports server/dist, which exists only after `npm run build`.
      from: { pathNot: '^bench/support/server-entry\\.mjs$' },
      to: { couldNotResolve: true },
    },
    forbidImports('shipped-code-imports-no-tooling', SHIPPED, {
      path: ['^(dev|test|bench|scripts|server/test|server/scripts)/', TEST_FILE],
    }),
    forbidImports('shipped-code-imports-only-its-dependencies', SHIPPED, {
      dependencyTypes: ['npm-dev', 'npm-no-pkg'],
      dependencyTypesNot: ['type-only'],
    }),
    forbidImports('core-imports-no-other-source', '^core/src/', { path: '^(app|src|server)/' }),
    forbidImports('phone-code-imports-no-node-builtins', '^(core/src|app|src)/', {
      dependencyTypes: ['core'],
    }),
    forbidImports('server-imports-no-app-code', '^server/', { path: '^(app|src)/' }),
    forbidImports('app-imports-no-server-code', '^(app|src)/', { path: '^server/' }),
    forbidImports('nothing-imports-routes', '^(?!app/)', { path: '^app/' }),
    forbidImports('only-routes-import-screens', '^src/(?!screens/)', { path: '^src/screens/' }),
    forbidImports('design-system-is-self-contained', '^src/(ui|theme)/', {
      path: '^src/(?!ui/|theme/)',
    }),
    forbidImports('api-imports-no-views', '^src/api/', {
      path: '^src/(?!api/|device/device-parts\\.ts)',
    }),
    forbidImports('only-entry-points-import-phone-parts', '^(app/|src/(?!device/phone/))', {
      path: [
        '^src/device/phone/',
        '^node_modules/(react-native-maps|@react-native-community)/',
        '^node_modules/expo-(haptics|notifications|secure-store|image-picker|location)/',
      ],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(core|server|dev/browser)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['source', 'import', 'require', 'node', 'types', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
