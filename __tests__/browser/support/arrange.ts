import loadServerSide from './loadServerSide';

const ALLSTON = {areaKind: 'zip', areaLabel: 'Allston, MA 02134', centerLat: 42.3539, centerLon: -71.1337, radiusKm: 5};

// Everyone here is a phone, or an account from `server.createAccount` for someone who needs none.
const accountOf = someone => someone.account ?? someone;

/** Makes the group "Lunch". */
export function formGroup(owner, ...members) {
    return loadServerSide().formGroup(...[owner, ...members].map(accountOf));
}

/** Starts a session on the sample places, and gives its snapshot. */
export async function startSession(host, group, setup = {}) {
    const {snapshot} = await accountOf(host).call('startSession', {groupId: group.id, ...ALLSTON, ...setup});
    return snapshot;
}
