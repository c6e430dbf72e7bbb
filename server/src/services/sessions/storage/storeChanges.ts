import type {EntityManager} from 'typeorm';
import {rowsBetween, type RowKind} from '../../../factories/session/rowsBetween';
import type {SessionState} from '../../../rules/session/SessionState';

interface Write {
    /** The rows' fields besides `sessionId`, with their SQL types. */
    fields: Record<string, string>;
    statement(rows: string, columns: string[]): string;
}

const assign = (columns: string[], source: string): string => columns.map(name => `${name} = ${source}.${name}`).join();

const insert =
    (table: string): Write['statement'] =>
    (rows, columns) =>
        `INSERT INTO ${table} ("sessionId", ${columns}) ${rows}`;

/** The first field completes the primary key. */
const upsert =
    (table: string): Write['statement'] =>
    (rows, columns) =>
        `${insert(table)(rows, columns)} ON CONFLICT ("sessionId", ${columns[0]}) DO UPDATE SET ${assign(columns.slice(1), 'excluded')}`;

// `= ANY($1)` repeats the join's condition, because without it the planner scans a large table from end to end.
const remove =
    (table: string): Write['statement'] =>
    (rows, columns) =>
        `DELETE FROM ${table} WHERE "sessionId" = ANY($1) AND ("sessionId", ${columns}) IN (${rows})`;

const writes: Record<RowKind, Write> = {
    session: {
        fields: {
            version: 'integer',
            status: 'text',
            hostId: 'uuid',
            hostActiveAt: 'timestamptz',
            endsAt: 'timestamptz',
            endedAt: 'timestamptz',
            deals: 'integer',
            joinRequestIds: 'uuid[]',
            everMatchedIds: 'text[]',
            lastMessageId: 'integer',
            decidedRestaurantId: 'text',
            decidedAt: 'timestamptz',
            decisionDrawn: 'boolean',
        },
        statement: (rows, columns) =>
            `UPDATE sessions SET ${assign(columns, 'row')} FROM (${rows}) AS row WHERE id = ANY($1) AND id = "sessionId"`,
    },
    swipe: {
        fields: {
            userId: 'uuid',
            clientId: 'text',
            position: 'smallint',
            restaurantId: 'text',
            decision: 'text',
            hide: 'boolean',
            createdAt: 'timestamptz',
            undone: 'boolean',
            undoClientId: 'text',
        },
        // Undos ride along in order, so that a card is free again before its next swipe is inserted.
        statement: (rows, columns) => `${insert('swipes')(rows, columns)}
            ON CONFLICT ("sessionId", "userId", "clientId")
            DO UPDATE SET undone = excluded.undone, "undoClientId" = excluded."undoClientId"`,
    },
    hide: {
        fields: {userId: 'uuid', restaurantId: 'text', hiddenAt: 'timestamptz'},
        statement: (rows, columns) => `INSERT INTO hidden_restaurants (${columns})
            SELECT ${columns} FROM (${rows}) AS row ON CONFLICT DO NOTHING`,
    },
    unhide: {
        fields: {userId: 'uuid', restaurantId: 'text'},
        statement: (rows, columns) =>
            `DELETE FROM hidden_restaurants WHERE (${columns}) IN (SELECT ${columns} FROM (${rows}) AS row)`,
    },
    match: {fields: {restaurantId: 'text', matchedAt: 'timestamptz'}, statement: upsert('matches')},
    unmatch: {fields: {restaurantId: 'text'}, statement: remove('matches')},
    seat: {
        fields: {
            userId: 'uuid',
            seniority: 'integer',
            joinedAt: 'timestamptz',
            dropped: 'boolean',
            hiddenIds: 'text[]',
        },
        statement: upsert('participants'),
    },
    unseat: {fields: {userId: 'uuid'}, statement: remove('participants')},
    candidate: {fields: {restaurantId: 'text', order: 'smallint'}, statement: insert('session_candidates')},
    message: {
        fields: {id: 'integer', senderId: 'uuid', clientId: 'text', text: 'text', sentAt: 'timestamptz'},
        statement: insert('messages'),
    },
};

// A session that someone else has locked is skipped, so that it cannot hold up the others.
const CURRENT_SESSIONS = `
    SELECT id FROM (SELECT id, version FROM sessions WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED) AS locked
    WHERE version = ($2::integer[])[array_position($1, id)]`;

function clauseFor(kind: RowKind, parameter: number): string {
    const {fields, statement} = writes[kind];
    const typed = Object.entries(fields).map(([name, type]) => `"${name}" ${type}`);
    const rows = `SELECT * FROM json_to_recordset($${parameter}) AS row ("sessionId" uuid, ${typed})
        WHERE "sessionId" = ANY(ARRAY(SELECT id FROM current))`;
    return `, write_${kind} AS (${statement(
        rows,
        Object.keys(fields).map(name => `"${name}"`),
    )})`;
}

/**
 * Stores changes to many sessions in one statement, and gives the ids of those whose stored version was the expected
 * one. Nothing is written for the others.
 */
export async function storeChanges(
    manager: EntityManager,
    changes: readonly {before: SessionState; after: SessionState}[],
): Promise<Set<string>> {
    const rows: Partial<Record<RowKind, object[]>> = {};
    for (const {before, after} of changes.filter(change => change.after !== change.before)) {
        rowsBetween(before, after, (kind, row) => (rows[kind] ??= []).push(row));
    }
    const clauses = (Object.keys(rows) as RowKind[]).map((kind, index) => clauseFor(kind, index + 3));
    const current = await manager.query<{id: string}[]>(
        `WITH current AS MATERIALIZED (${CURRENT_SESSIONS}) ${clauses.join('')} SELECT id FROM current`,
        [
            changes.map(({before}) => before.id),
            changes.map(({before}) => before.version),
            ...Object.values(rows).map(list => JSON.stringify(list)),
        ],
    );
    return new Set(current.map(({id}) => id));
}
