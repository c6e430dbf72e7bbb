/** Sizes that the phone, the server and the database agree on. Lengths of text count Unicode code points. */
export const limits = {
    emailLength: 254,
    minPasswordLength: 8,
    maxPasswordLength: 128,
    displayNameLength: 30,
    groupNameLength: 40,
    noteLength: 140,
    messageLength: 1000,
    reportReasonLength: 500,
    areaLength: 200,
    groupMembers: 20,
    candidates: 60,
    minRadiusKm: 1,
    maxRadiusKm: 40,
    cuisinesPerFilter: 50,
    undosPerParticipant: 2000,
    messagesPerParticipant: 10_000,
    messagesPerPage: 50,
    sessionsPerPage: 20,
    bodyBytes: 32 * 1024,
    frameBytes: 16 * 1024,
    photoBytes: 8 * 1024 * 1024,
    photoPixels: 50_000_000,
} as const;

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

export const timings = {
    heartbeatMs: 30_000,
    sessionIdleMs: 24 * HOUR,
    afterDecisionMs: HOUR,
    droppableAfterMs: 2 * MINUTE,
    takeOverAfterMs: 10 * MINUTE,
    openAtHorizonMs: 24 * HOUR,
    somewhereNewMs: 30 * 24 * HOUR,
} as const;
