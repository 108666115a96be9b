// A layer may import its own directories and those of later layers, never earlier ones.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services', 'store'],
  ['database', 'platform'],
  ['utils', 'i18n'],
  ['types', 'constants'],
];

const buildPathPattern = directories => `^src/(${directories.join('|')})/`;

const layerRules = LAYERS.slice(1).map((directories, index) => ({
  name: `no-upward-import-from-${directories.join('-or-')}`,
  severity: 'error',
  from: { path: buildPathPattern(directories) },
  to: { path: buildPathPattern(LAYERS.slice(0, index + 1).flat()) },
}));

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-development-code-in-release',
      severity: 'error',
      from: { path: '^(index\\.ts|src/)' },
      to: { path: '^(dev|test|e2e|benchmarks)/' },
    },
    {
      name: 'device-adapters-only-from-entry',
      comment: 'The app receives adapters as a prop, so tests can pass fakes.',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/platform/' },
      to: { path: '^src/platform/', dependencyTypesNot: ['type-only'] },
    },
    { name: 'no-circular', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    exclude: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
