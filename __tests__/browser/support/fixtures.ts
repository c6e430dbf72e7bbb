import {test as base, expect} from '@playwright/test';
import {locationPresets, type LocationPreset} from '../../../dev/browser/phone/system';
import loadServerSide from './loadServerSide';
import TestPhone from './TestPhone';
import watchConsole from './watchConsole';

interface PhoneOptions {
    /** The display name of the new account. Null leaves it to be asked for. */
    name?: string | null;
    /** Signs in to this account instead of a new one. */
    account?: object;
    signedOut?: boolean;
    width?: number;
    height?: number;
    dark?: boolean;
    largeText?: boolean;
    reducedMotion?: boolean;
    locale?: string;
    timeZone?: string;
    /** A position also grants the permission. */
    location?: LocationPreset | {lat: number; lon: number};
    notifications?: 'undetermined' | 'granted' | 'denied';
}

function describeBrowser(options: PhoneOptions) {
    const {width = 390, height = 844, locale = 'en-US', timeZone = 'America/New_York', reducedMotion} = options;
    return {viewport: {width, height}, locale, timezoneId: timeZone, reducedMotion: reducedMotion ? 'reduce' : null};
}

function describeSystem(options: PhoneOptions) {
    const {dark = false, largeText = false, location = 'undetermined', notifications = 'granted'} = options;
    const whereabouts =
        typeof location === 'string' ? locationPresets[location] : {...locationPresets.granted, position: location};
    return {dark, largeText, notificationPermission: notifications, ...whereabouts};
}

export const test = base.extend<{openPhone(options?: PhoneOptions): Promise<TestPhone>; complaints: string[]}>({
    server: [
        async ({}, provide) => {
            const {NOSHNOD_TEMPLATE_URL, NOSHNOD_PAGES} = process.env;
            const server = await loadServerSide().startBrowserServer(NOSHNOD_TEMPLATE_URL, NOSHNOD_PAGES);
            await provide(server);
            await server.stop();
        },
        {scope: 'worker'},
    ],

    complaints: async ({}, provide) => {
        const complaints = [];
        await provide(complaints);
        expect([...new Set(complaints)], 'errors and warnings in the browser').toEqual([]);
    },

    context: async ({context, complaints}, provide) => {
        watchConsole(context, complaints);
        await provide(context);
    },

    openPhone: async ({browser, server, complaints}, provide) => {
        const contexts = [];
        await provide(async (options = {}) => {
            const context = await browser.newContext(describeBrowser(options));
            contexts.push(context);
            watchConsole(context, complaints);

            const {name = 'Ada', signedOut} = options;
            const account = options.account ?? (signedOut ? undefined : await server.createAccount(name));
            const phone = new TestPhone(await context.newPage(), account);
            await phone.page.goto(`${server.url}/phone.html`);
            await phone.set(describeSystem(options));
            if (!signedOut) {
                await phone.signIn(await server.grantFor(account));
            }
            return phone;
        });
        await Promise.all(contexts.map(context => context.close()));
        server.clock.set(new Date());
        server.pushes.length = 0;
    },
});
