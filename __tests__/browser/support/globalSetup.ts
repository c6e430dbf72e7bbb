import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPages} from '../../../dev/server/buildPages';
import {launchOptions, NO_CHROMIUM} from '../../../dev/support/chromium';
import loadServerSide from './loadServerSide';

/** Builds the pages and fills one database, which each worker then copies. */
export default async function globalSetup() {
    if (!launchOptions.executablePath) {
        console.error(NO_CHROMIUM);
        process.exit(1);
    }
    const {createThrowawayDatabase, loadBundledData} = loadServerSide();
    const template = await createThrowawayDatabase();
    const pagesFolder = await mkdtemp(path.join(tmpdir(), 'noshnod-pages-'));
    const tearDown = () => Promise.all([template.drop(), rm(pagesFolder, {recursive: true})]);

    const outcomes = await Promise.allSettled([buildPages(pagesFolder), loadBundledData(template.url)]);
    const failure = outcomes.find(({status}) => status === 'rejected');
    if (failure) {
        await tearDown();
        throw failure.reason;
    }
    Object.assign(process.env, {NOSHNOD_TEMPLATE_URL: template.url, NOSHNOD_PAGES: pagesFolder});
    return tearDown;
}
