import {randomBytes} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import loadBundledData from '../server/src/services/loadBundledData';
import startServer from '../server/src/startServer';
import {systemClock} from '../server/src/utils/clock';
import {createDatabaseIfMissing, localDatabaseUrl} from '../server/src/utils/database/localDatabase';
import OperatorError from '../server/src/utils/OperatorError';
import {readSettings} from '../server/src/utils/settings';
import {watchPages} from './server/buildPages';
import freePort from './server/freePort';
import {describeLocalProvider} from './server/openIdProvider';
import withDevRoutes from './server/withDevRoutes';
import PushRecorder from './standIns/PushRecorder';

const LOOPBACK = '127.0.0.1';
const HOSTS_REACHED_AS_LOCALHOST = [LOOPBACK, '::1', '0.0.0.0', '::'];

let stop = async (): Promise<void> => {};

async function main(): Promise<void> {
    const settings = readSettings({
        ...process.env,
        LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
        // Sign-ins outlive the secret, because the database holds their refresh tokens.
        JWT_SECRET: process.env.JWT_SECRET || randomBytes(48).toString('base64'),
        DATABASE_URL: localDatabaseUrl(),
    });
    const host = settings.HOST ?? LOOPBACK;
    const port = await freePort(settings.PORT, host);
    const origin = `http://${HOSTS_REACHED_AS_LOCALHOST.includes(host) ? 'localhost' : host}:${port}`;
    await createDatabaseIfMissing(settings.DATABASE_URL);

    console.log('Preparing the database and building the app…');
    const pagesFolder = mkdtempSync(path.join(tmpdir(), 'noshnod-pages-'));
    process.on('exit', () => rmSync(pagesFolder, {recursive: true, force: true}));
    const builds = new EventEmitter();
    await Promise.all([watchPages(pagesFolder, () => builds.emit('built')), loadBundledData(settings.DATABASE_URL)]);

    const providers = [...settings.OPENID_PROVIDERS, describeLocalProvider(origin)];
    const server = await startServer({
        settings: {...settings, HOST: host, PORT: port, OPENID_PROVIDERS: providers},
        clock: systemClock,
        createPushSender: new PushRecorder().createPushSender,
        surround: withDevRoutes({origin, pagesFolder, builds}),
    });
    stop = () => {
        builds.emit('stopped');
        return server.stop();
    };
    console.log(`\nNoshnod is running at ${origin}\nPress Ctrl-C to stop.`);
}

// npm passes Ctrl-C on, so the signal comes twice.
new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve))
    .then(() => stop())
    .finally(() => process.exit());

main().catch(error => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
});
