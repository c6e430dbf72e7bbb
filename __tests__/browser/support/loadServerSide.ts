import path from 'node:path';
import {expect} from '@playwright/test';
import * as tsx from 'tsx/cjs/api';

let loaded;

/** Playwright's own compiler gets TypeORM's decorators wrong, so tsx loads whatever imports the server. */
export default function loadServerSide() {
    process.env.TSX_TSCONFIG_PATH = path.join(__dirname, '../../../dev/tsconfig.json');
    // The test server checks each reply with the global `expect` that it has under Jest.
    globalThis.expect = expect;
    loaded ??= tsx.require('./serverSide.ts', __filename);
    return loaded;
}
