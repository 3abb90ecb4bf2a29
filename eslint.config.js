const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A feature may import only the features before it, which rules out cycles. */
const FEATURE_ORDER = [
  'session',
  'gazetteer',
  'photos',
  'map',
  'visits',
  'trees',
  'tree-map',
  'sync',
  'alignment',
  'camera',
  'import',
  'compare',
  'timelapse',
  'reminders',
  'year-review',
  'search',
  'export',
  'account',
  'memberships',
  'stories',
  'onboarding',
  'settings',
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const toolingImports = {
  regex: '^(@test/|(\\.\\./)+(dev|test|e2e)/)',
  message: 'src/ must build without dev/ and test/.',
};
const nativeImports = {
  regex: '^@/native(/|$)',
  message: 'Only the production entry imports src/native/. Use usePlatform().',
};
const featureInternals = {
  regex: '^@/features/[^/]+/(?!core$)',
  message: "Import a feature through its index.ts, or through its core.ts if React can't load.",
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel bundles every icon.',
};
const reactImports = {
  regex: '^(react|react-native|@/features/[^/]+)$',
  allowTypeImports: true,
  message: "Services and utils load without React. Import another feature's core.ts.",
};

const stringOutsideText = {
  selector:
    "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
  message: 'React Native accepts a string only inside <Text>.',
};

function forbidLayers(...layers) {
  return {
    regex: `^@/(${layers.join('|')})(/|$)`,
    message: 'The import direction is app, shell, features, lib, shared.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [toolingImports, nativeImports, featureInternals, iconBarrel, ...patterns] },
      ],
    },
  };
}

function restrictFeatureImports(feature, index) {
  const directory = `src/features/${feature}`;
  const patterns = [
    forbidLayers('app', 'shell'),
    {
      regex: `^@/features/(${FEATURE_ORDER.slice(index).join('|')})(/|$)`,
      message: `${feature} may import only the features before it in FEATURE_ORDER.`,
    },
    { regex: '^\\.\\./\\.\\./', message: 'Import from outside the feature with @/.' },
  ];
  return [
    restrictImports([`${directory}/**`], patterns),
    restrictImports(
      [`${directory}/{services,utils}/**`, `${directory}/{core,schema}.ts`],
      [...patterns, reactImports],
    ),
  ];
}

module.exports = defineConfig([
  { ignores: ['server/', '.cache/', '.expo/', 'dist/', 'android/', 'ios/', '**/*.d.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      'no-shadow': 'error',
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'e2e/**', 'test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/media-worker/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Buffer'],
      'no-restricted-syntax': ['error', stringOutsideText],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/shared/**'], [forbidLayers('app', 'shell', 'features', 'lib')]),
  restrictImports(['src/lib/**', 'src/native/**'], [forbidLayers('app', 'shell', 'features')]),
  FEATURE_ORDER.flatMap(restrictFeatureImports),
]);
