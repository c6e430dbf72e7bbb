import {program} from 'commander';
import OperatorError from './utils/OperatorError';

// Each command is loaded only when it runs, so that none waits for another's libraries.
program.name('noshnod').description('Noshnod’s server, and the commands of whoever operates it');

program
    .command('serve')
    .description('migrate the database and run the server')
    .action(async () => (await import('./commands/serve')).default());

program
    .command('import <files...>')
    .description('migrate the database and load restaurants')
    .option('--replace', 'retire the restaurants that the files do not hold')
    .action(async (files, options) => (await import('./commands/importRestaurants')).default(files, options));

program
    .command('reports')
    .description('list the open reports, oldest first')
    .option('--photos <folder>', 'save the reported photos there')
    .action(async options => (await import('./commands/reports')).list(options));

program
    .command('close-report <ids...>')
    .description('delete reports that have been dealt with')
    .action(async ids => (await import('./commands/reports')).close(ids));

program
    .command('suspend <id-or-email>')
    .description('lock an account out, and take it out of its groups')
    .action(async account => (await import('./commands/suspension')).suspend(account));

program
    .command('unsuspend <id-or-email>')
    .description('let a suspended account sign in again')
    .action(async account => (await import('./commands/suspension')).unsuspend(account));

program
    .command('reset-code <id-or-email>')
    .description('issue a one-time code for a forgotten password')
    .action(async account => (await import('./commands/resetCode')).default(account));

program.parseAsync().catch(error => {
    program.error(error instanceof OperatorError ? error.message : error.stack);
});
