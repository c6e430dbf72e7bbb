import {startCrashReports} from './src/utils/crashReports';

const crashReports = startCrashReports({isRelease: !__DEV__});

// Loaded only now, so that a crash while they load is reported too.
const {createDevice} = require('./src/utils/createDevice');
const {default: startApp} = require('./src/startApp');

startApp(createDevice(crashReports));
