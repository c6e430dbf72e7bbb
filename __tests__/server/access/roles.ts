import {greatCircleKm} from '../../../server/src/rules/geometry';
import {PRIVATE_MESSAGE, PRIVATE_SETUP} from '../../support/Scene';

export const PARTICIPANTS = ['participant', 'owner', 'host'];
export const MEMBERS = ['outsider', ...PARTICIPANTS];
export const SIGNED_IN = ['stranger', 'removed', ...MEMBERS];
export const ROLES = ['signedOut', ...SIGNED_IN];

/** Each secret of a scene, as it would show in JSON, with the roles that may know it. */
function secretsOf(scene) {
    const {note, centerLat: lat, centerLon: lon} = PRIVATE_SETUP;
    const distances = scene.server.places.map(place => greatCircleKm({lat, lon}, place));
    const ofSession = [PRIVATE_MESSAGE, note, lat, lon, ...distances, '"likes":', '"activeSessionIds":["'];
    return [
        ...ofSession.map(secret => [String(secret), PARTICIPANTS]),
        ...[scene.group.name, scene.group.inviteCode].map(secret => [`"${secret}"`, MEMBERS]),
        ...SIGNED_IN.flatMap(role => [scene[role].email, `swipe-of-${role}`].map(secret => [secret, [role]])),
    ];
}

/** The secrets in `received` that this role may not know. */
export function leaksTo(role, received, scene) {
    const text = JSON.stringify(received);
    return secretsOf(scene)
        .filter(([secret, keepers]) => text.includes(secret) && !keepers.includes(role))
        .map(([secret]) => `${secret} reached ${role}`);
}
