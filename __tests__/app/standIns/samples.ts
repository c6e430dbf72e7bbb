import {randomUUID} from 'node:crypto';
import {snapshotSchema} from '@noshnod/contract';

const NOON = '2027-01-04T12:00:00.000Z';

const place = number => ({
    id: `node/${number}`,
    name: `Place ${number}`,
    kind: 'restaurant',
    lat: 0,
    lon: 0,
    cuisine: [],
    diets: [],
    priceLevel: null,
    phone: null,
    website: null,
    menuUrl: null,
    openingHours: null,
    schedule: null,
    address: null,
    avgRating: null,
    ratingCount: 0,
    isSample: true,
    distanceKm: number,
});

export const group = {
    id: randomUUID(),
    name: 'Lunch',
    ownerId: randomUUID(),
    inviteCode: 'ABC234',
    createdAt: NOON,
    members: [],
    latestSession: null,
    lastSetup: null,
};

/** An active session with the cards node/1 to node/5. */
export const snapshot = snapshotSchema.parse({
    version: 1,
    session: {
        id: randomUUID(),
        groupId: group.id,
        groupName: group.name,
        hostId: group.ownerId,
        status: 'active',
        areaKind: 'zip',
        areaLabel: '02134',
        centerLat: 0,
        centerLon: 0,
        radiusKm: 5,
        timeZone: 'UTC',
        coverageGap: null,
        decision: null,
        startedAt: NOON,
        endsAt: NOON,
        takeOverAt: NOON,
        endedAt: null,
    },
    participants: [],
    joinRequestIds: [],
    people: [],
    candidates: [1, 2, 3, 4, 5].map(place),
    hiddenIds: [],
    swipes: [],
    undoableClientId: null,
    totals: [],
    matches: [],
    messages: [],
    hasOlderMessages: false,
});

export const sessionId = snapshot.session.id;
