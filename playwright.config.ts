import {defineConfig} from '@playwright/test';
import {launchOptions} from './dev/support/chromium';

// Playwright empties its output folder when it starts, so runs that overlap each need their own. Workers inherit this.
process.env.NOSHNOD_RUN ??= String(process.pid);

export default defineConfig({
    testDir: '__tests__',
    testMatch: '**/*.spec.ts',
    outputDir: `test-results/${process.env.NOSHNOD_RUN}`,
    preserveOutput: 'failures-only',
    globalSetup: './__tests__/browser/support/globalSetup.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 120_000,
    expect: {timeout: 20_000},
    use: {launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure'},
});
