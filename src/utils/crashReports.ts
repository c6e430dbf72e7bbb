import Bugsnag, {type Event} from '@bugsnag/react-native';
import type {CrashReports} from '../definitions/Device';
import {settings} from './settings';

// Links (which can hold an invite code or a place), email addresses, and anything as long as a token.
const PRIVATE_WORD = /:\/\/|@|[\w-]{32}/;

function redact(event: Event): void {
    for (const error of event.errors) {
        error.errorMessage = error.errorMessage.replace(/\S+/g, word =>
            PRIVATE_WORD.test(word) ? '[redacted]' : word,
        );
    }
}

/** The native projects start their half of Bugsnag on the same condition, and this half fails without it. */
export function startCrashReports({isRelease}: {isRelease: boolean}): CrashReports {
    if (!isRelease || !settings.hasCrashReportKey) {
        return {setUserId: () => {}, report: () => {}};
    }
    // Breadcrumbs would carry request addresses and console output, and with them what people typed.
    Bugsnag.start({onBreadcrumb: () => false, onError: redact});
    return {
        setUserId: userId => Bugsnag.setUser(userId ?? undefined),
        report: error => Bugsnag.notify(error),
    };
}
