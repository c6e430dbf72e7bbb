import CreateTables from './1799360100000-CreateTables';

export const migrations = [CreateTables];
