import Config from 'react-native-config';

/** What `.env` held when the native app was built. */
export const settings = {
    serverUrl: (Config.SERVER_URL ?? '').replace(/\/$/, ''),
    hasCrashReportKey: Boolean(Config.BUGSNAG_API_KEY),
};
