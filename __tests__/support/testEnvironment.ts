export const testEnvironment = {
    JWT_SECRET: 'only-for-tests-Zq4vN8xK2mW7pR5tY1bC9dF3gH6jL0s',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    // Some tests load whole datasets through the server's connections, on a busy machine.
    DATABASE_TIMEOUT_SECONDS: '120',
    // Tests sign up crowds from one address, and act faster than people do.
    REQUESTS_PER_MINUTE: '1000000',
    SIGN_INS_PER_MINUTE: '1000000',
    SIGN_UPS_PER_HOUR: '1000000',
};
