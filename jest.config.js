// The server pins its time zone to UTC, which has no effect from inside Jest's sandbox.
process.env.TZ = 'UTC';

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
        {
            displayName: 'native',
            preset: '@react-native/jest-preset',
            testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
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
        },
    ],
};
