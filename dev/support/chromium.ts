import which from 'which';

const USUAL_NAMES = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_NAMES;

export const NO_CHROMIUM = 'Cannot find Chromium: install it or Chrome, or set CHROMIUM_PATH to its executable.';

export const launchOptions = {
    executablePath: names.map(name => which.sync(name, {nothrow: true})).find(path => path !== null),
    args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--no-proxy-server',
        // No test or benchmark reaches beyond this computer.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
};
