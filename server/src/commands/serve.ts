import loadBundledData from '../services/loadBundledData';
import startServer from '../startServer';
import OperatorError from '../utils/OperatorError';
import {productionOptions} from './production';

function explainListenFailure(error: NodeJS.ErrnoException): never {
    const isAboutAddress = error.syscall === 'listen' || error.syscall === 'getaddrinfo';
    throw isAboutAddress ? new OperatorError(`Cannot listen (${error.message}): set another PORT or HOST.`) : error;
}

/** Listens only once the data is loaded, so that /health never answers early. */
export default async function serve(): Promise<void> {
    const options = productionOptions();
    await loadBundledData(options.settings.DATABASE_URL);
    const {context, port, stop} = await startServer(options).catch(explainListenFailure);

    // The handlers stay in place: npm passes a signal on, so it can come twice, and the second must not end the process.
    const signal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    context.log.info({port}, 'listening');
    context.log.info({signal: await signal}, 'finishing the work in flight');
    await stop();
}
