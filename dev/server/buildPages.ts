import path from 'node:path';
import type {BuildEnvironmentOptions, Rolldown} from 'vite';
import OperatorError from '../../server/src/utils/OperatorError';

const configFile = path.join(__dirname, '../browser/vite.config.mts');

async function runVite(options: BuildEnvironmentOptions): Promise<unknown> {
    // Vite's way to ask for React's development build, which prints its warnings.
    process.env.NODE_ENV = 'development';
    const {build} = await import('vite');
    return build({configFile, mode: 'development', build: options});
}

/** Builds the page of phones and the browser phone into `outDir`. */
export async function buildPages(outDir: string): Promise<void> {
    await runVite({outDir});
}

/** Builds, and builds again after every edit. Vite prints each failure, and only the first build's is fatal. */
export async function watchPages(outDir: string, onBuilt: () => void): Promise<void> {
    const watcher = (await runVite({outDir, watch: {}, sourcemap: true})) as Rolldown.RolldownWatcher;
    return new Promise((resolve, reject) => {
        watcher.on('event', ({code}) => {
            if (code === 'BUNDLE_END') {
                onBuilt();
                resolve();
            } else if (code === 'ERROR') {
                reject(new OperatorError('The app does not build: fix the error above, and run this again.'));
            }
        });
    });
}
