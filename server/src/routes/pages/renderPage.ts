import {readFileSync} from 'node:fs';
import path from 'node:path';
import {DATA_FOLDER} from '../../paths';
import {PAGE_STYLE} from './pageStyle';

const LOGO = readFileSync(path.join(DATA_FOLDER, 'logo.svg'), 'utf8');

/** Both arguments are HTML, so whatever comes from outside must be escaped first. */
export function renderPage(title: string, content: string): string {
    return `<!doctype html>
        <html lang="en-US">
        <head>
            <meta charset="utf-8">
            <meta name="viewport" content="width=device-width, initial-scale=1">
            <title>${title} · Noshnod</title>
            <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO)}">
            <style>${PAGE_STYLE}</style>
        </head>
        <body>
            <header>${LOGO} Noshnod</header>
            <main>${content}</main>
            <footer><a href="/privacy">Privacy</a> <a href="/terms">Terms</a></footer>
        </body>
        </html>`;
}
