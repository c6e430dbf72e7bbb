export const testEnvironment = {
    JWT_SECRET: 'only-for-tests-Zq4vN8xK2mW7pR5tY1bC9dF3gH6jL0s',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
};
