import pino, {type DestinationStream, type Logger} from 'pino';
import type {Settings} from './settings';

export function createLogger(settings: Settings, destination?: DestinationStream): Logger {
    return pino({level: settings.LOG_LEVEL}, destination);
}
