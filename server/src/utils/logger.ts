import {DatabaseError} from 'pg';
import pino, {type DestinationStream, type Logger} from 'pino';
import {TypeORMError} from 'typeorm';
import {isOutage} from './database/isOutage';
import type {Settings} from './settings';

/** These quote what they were given, which may be what a user typed. SQLSTATE class 42 quotes only our own SQL. */
function mayQuoteInput(error: Partial<DatabaseError>): boolean {
    const quotes = [DatabaseError, TypeORMError, SyntaxError].some(kind => error instanceof kind);
    return quotes && !isOutage(error) && !error.code?.startsWith('42');
}

/** Keeps only what is known to be safe: an error's other fields hold query parameters, rows and request bodies. */
function describeError(thrown: unknown): object {
    const error: Partial<DatabaseError> = Object(thrown);
    const {name, message = '', code, table, constraint, stack = ''} = error;
    return {
        type: name,
        message: mayQuoteInput(error) ? undefined : message,
        code,
        table,
        constraint,
        stack: stack.replace(message, '').match(/(?<=^ +)at .*/gm),
    };
}

export function createLogger(settings: Settings, destination?: DestinationStream): Logger {
    return pino({level: settings.LOG_LEVEL, serializers: {err: describeError}}, destination);
}
