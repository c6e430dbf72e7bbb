import path from 'node:path';
import type {BuildEnvironmentOptions, Rolldown} from 'vite';
import OperatorError from '../../server/src/utils/OperatorError';

const configFile = path.join(__dirname, '../browser/vite.config.mts');

type Mode = 'development' | 'production';

async function runVite(mode: Mode, options: BuildEnvironmentOptions): Promise<unknown> {
    // Vite's way to choose React's build. The development one prints its warnings.
    process.env.NODE_ENV = mode;
    const {build} = await import('vite');
    return build({configFile, mode, define: {__DEV__: mode === 'development'}, build: options});
}

/** Builds the page of phones and the browser phone into `outDir`. */
export async function buildPages(outDir: string, mode: Mode = 'development'): Promise<void> {
    await runVite(mode, {outDir});
}

/** Builds, and builds again after every edit. Vite prints each failure, and only the first build's is fatal. */
export async function watchPages(outDir: string, onBuilt: () => void): Promise<void> {
    const watcher = (await runVite('development', {outDir, watch: {}, sourcemap: true})) as Rolldown.RolldownWatcher;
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
