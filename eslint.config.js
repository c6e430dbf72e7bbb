const reactNative = require('@react-native/eslint-config/flat');

const NATIVE_MODULES = [
    '@bugsnag/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    'react-native-app-auth',
    'react-native-config',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-navigation',
    'react-native-permissions',
];

const parents = (...names) => ({
    regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
    caseSensitive: true,
    message: 'Imports run one way; see doc/architecture.md.',
});
const tooling = parents('dev', 'bench', '__tests__');
const nativeModules = {group: NATIVE_MODULES, message: 'Reach native modules through the Device.'};
const nativeApis = {
    regex: '^react-native$',
    importNames: ['Alert', 'AppState', 'Appearance', 'Linking', 'Share', 'useColorScheme'],
    message: 'Reach this through the Device.',
};
const react = {regex: '^react(-native)?$', message: 'This layer is plain TypeScript.'};
const app = [tooling, parents('server', 'utils'), nativeModules, nativeApis];
const waysIn = ['routes', 'realtime', 'commands'];

const forbid = (files, ...patterns) => ({files: [files], rules: {'no-restricted-imports': ['error', {patterns}]}});

module.exports = [
    {ignores: ['android/', 'ios/', '**/build/', '**/dist/', 'test-results/', 'playwright-report/']},
    ...reactNative,
    {
        files: ['{src,contract,server,dev,bench}/**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
            '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {files: ['{src,contract,server}/**'], ignores: ['server/src/commands/**'], rules: {'no-console': 'error'}},
    // React Native and Vite both use the automatic JSX runtime.
    {rules: {'react/react-in-jsx-scope': 'off', 'no-void': ['error', {allowAsStatement: true}]}},

    forbid('contract/**', tooling, parents('src', 'server'), react),
    forbid('src/**', ...app),
    forbid('src/utils/**', tooling, parents('server', 'screens', 'components', 'hooks', 'services')),
    forbid('src/components/**', ...app, parents('screens')),
    forbid('src/hooks/**', ...app, parents('screens', 'components')),
    forbid('src/services/**', ...app, react, parents('screens', 'components', 'hooks')),
    forbid('src/entities/**', ...app, react, parents('screens', 'components', 'hooks', 'services')),
    forbid('server/src/**', tooling, parents('src')),
    forbid('server/src/services/**', tooling, parents('src', ...waysIn)),
    forbid('server/src/{rules,entities,factories,utils}/**', tooling, parents('src', 'services', ...waysIn)),
];
