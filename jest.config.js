// The server pins its time zone to UTC, which has no effect from inside Jest's sandbox.
process.env.TZ = 'UTC';

const reactNative = {
    preset: '@react-native/jest-preset',
    resolver: '<rootDir>/__tests__/native/support/resolver.js',
    moduleNameMapper: {'\\.svg$': '<rootDir>/__tests__/native/support/svgFile.js'},
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/__tests__/native/support/nativeModules.js',
        '<rootDir>/__tests__/native/support/hermes.js',
    ],
    transformIgnorePatterns: [
        '/node_modules/(?!(.*/)?(@?react-native|@bugsnag|@expo|@notifee|@rneui|nanoid|react-error-boundary))',
    ],
};

module.exports = {
    testTimeout: 30_000,
    // A file that runs two servers can hold 28 of PostgreSQL's 100 connections.
    maxWorkers: 3,
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
            testPathIgnorePatterns: ['<rootDir>/__tests__/native/'],
            transform: {'\\.[jt]s$': '<rootDir>/__tests__/support/esbuildTransform.js'},
            // These ship only as ES modules.
            transformIgnorePatterns: ['/node_modules/(?!(.*/)?(jose|oidc-provider|pbf|quick-lru)/)'],
        },
        {...reactNative, displayName: 'native', testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}']},
        // The preset runs as iOS. This repeats the journeys with each library's Android files.
        {
            ...reactNative,
            displayName: 'android',
            testMatch: ['<rootDir>/__tests__/native/app.test.ts'],
            haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
        },
    ],
};
