export const TEST_NAMES: readonly string[] = ['Ada', 'Ben', 'Cleo', 'Dara'];
