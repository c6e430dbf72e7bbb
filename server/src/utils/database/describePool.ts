import {Socket} from 'node:net';
import type {PoolConfig} from 'pg';
import type {DataSource} from 'typeorm';
import type {Settings} from '../settings';
import {describeDatabase} from './connecting';

const LONGEST_IDLE_MS = 10_000;

/**
 * Connections on which nothing waits forever. PostgreSQL ends slow statements and abandoned transactions, which frees
 * their locks. A connection that stays silent for longer than that has stalled, and is cut.
 */
export function describePool(settings: Settings, size: number, onConnectionLost: () => void): DataSource {
    const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000;
    const pool: PoolConfig = {
        max: size,
        statement_timeout: timeoutMs,
        idle_in_transaction_session_timeout: timeoutMs,
        idleTimeoutMillis: Math.min(timeoutMs, LONGEST_IDLE_MS),
        // `query_timeout` would hand the stalled connection back to the pool.
        stream() {
            const socket = new Socket();
            return socket.setTimeout(1.5 * timeoutMs, () => socket.destroy());
        },
        onConnect: client => client.on('error', onConnectionLost),
    };
    return describeDatabase(settings.DATABASE_URL, pool);
}
