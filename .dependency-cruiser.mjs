const TEST_FILES = String.raw`\.test\.tsx?$|/test/`;
const TOOL_CONFIGS = String.raw`^[^/]+/(jest|vitest)\.config\.`;
const PRODUCTION_SOURCE = { path: '^(contracts|mobile|server)/', pathNot: [TEST_FILES, TOOL_CONFIGS] };

const rules = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true },
  },
  {
    name: 'no-unresolved-imports',
    comment: 'An import that does not resolve would pass every other rule.',
    from: {},
    to: { couldNotResolve: true },
  },
  {
    name: 'no-dev-code-in-production',
    from: PRODUCTION_SOURCE,
    to: { path: ['^(dev|e2e|bench)/', TEST_FILES], pathNot: 'node_modules' },
  },
  {
    name: 'contracts-import-no-application',
    from: { path: '^contracts/' },
    to: { path: '^(mobile|server)/' },
  },
  {
    name: 'mobile-imports-no-server',
    from: { path: '^mobile/' },
    to: { path: '^server/' },
  },
  {
    name: 'server-imports-no-mobile',
    from: { path: '^server/' },
    to: { path: '^mobile/' },
  },
  {
    name: 'shared-code-imports-no-feature',
    from: {
      path: [
        '^mobile/src/(components|constants|hooks|services|store|utils)/',
        '^server/src/(services|utils)/',
      ],
      pathNot: TEST_FILES,
    },
    to: { path: '^(mobile|server)/src/modules/' },
  },
  {
    name: 'no-node-builtins-on-the-phone',
    from: { path: '^(contracts|mobile)/src/', pathNot: TEST_FILES },
    to: { dependencyTypes: ['core'] },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: String.raw`^(dev|mobile|server)/(dist|ios|android|\.expo)/` },
    // Counts type-only imports too.
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
