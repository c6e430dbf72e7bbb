module.exports = {
    testTimeout: 30_000,
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
            testPathIgnorePatterns: ['<rootDir>/__tests__/native/'],
            transform: {'\\.[jt]s$': '<rootDir>/__tests__/support/esbuildTransform.js'},
            // These ship only as ES modules.
            transformIgnorePatterns: ['/node_modules/(?!(.*/)?(jose|oidc-provider|osm-pbf-parser-node|quick-lru)/)'],
        },
    ],
};
