import { readdirSync } from 'node:fs';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/app/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-app-auth',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-fs',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-localize',
  'react-native-video',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-webrtc',
];

/** A server module imports only modules listed before it: there is no cycle. */
const SERVER_MODULE_ORDER = [
  'health',
  'pages',
  'console',
  'addresses',
  'users',
  'events',
  'sessions',
  'verification',
  'staff',
  'contracts',
  'access',
  'idempotency',
  'files',
  'notifications',
  'uploads',
  'billing',
  'auth',
  'services',
  'tariffs',
  'requests',
  'tickets',
  'charges',
  'payments',
  'autopay',
  'subscribers',
  'doors',
  'passes',
  'media',
  'cameras',
  'addressRegister',
  'tv',
  'calls',
  'doorLog',
  'socket',
  'household',
  'importantMessages',
  'offers',
  'profile',
  'memberships',
  'notices',
  'meters',
  'imports',
  'documents',
  'chargeReminders',
  'outages',
  'appSettings',
  'help',
  'home',
  'metrics',
  'retention',
];

const serverModuleZones = readdirSync(
  new URL('server/src/modules', import.meta.url),
).map(moduleName => ({
  target: `server/src/modules/${moduleName}`,
  from: 'server/src/modules',
  except: SERVER_MODULE_ORDER.slice(
    0,
    SERVER_MODULE_ORDER.indexOf(moduleName) + 1,
  ),
  message: 'See SERVER_MODULE_ORDER in eslint.config.mjs.',
}));

const APP_PATHS = ['index.js', 'App.tsx', 'src'];
const TOOLING_PATHS = ['dev', 'e2e', 'bench', 'scripts'];

const workspaceZones = [
  { target: APP_PATHS, from: ['server', 'console', ...TOOLING_PATHS] },
  { target: 'server', from: [...APP_PATHS, 'console', ...TOOLING_PATHS] },
  { target: 'console', from: [...APP_PATHS, 'server', ...TOOLING_PATHS] },
  {
    target: 'domain',
    from: [...APP_PATHS, 'server', 'console', ...TOOLING_PATHS],
  },
  { target: 'scripts', from: ['dev', 'e2e', 'bench'] },
  {
    target: ['App.tsx', 'src/!(platform)/**', 'src/platform/*.{ts,tsx}'],
    from: 'src/platform/native',
    message: 'Only an entry point selects the platform adapters.',
  },
];

export default [
  { ignores: ['android', 'ios', '**/dist', '**/build', 'test-results'] },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            'builtin',
            ['external', 'internal'],
            'parent',
            'sibling',
            'index',
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 400],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...workspaceZones, ...serverModuleZones],
        },
      ],
    },
  },
  {
    ignores: [...TEST_FILES, 'src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES] },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: { 'import-x/no-nodejs-modules': 'error' },
  },
];
