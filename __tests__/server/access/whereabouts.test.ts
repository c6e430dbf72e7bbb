import {sortSchema} from '@noshnod/contract';
import {idsOf} from '../../support/people';
import {CENTER, northOf} from '../../support/restaurants';
import Scene, {stageForFile} from '../../support/Scene';
import {PARTICIPANTS} from './roles';

const server = stageForFile();

const withoutIdsAndTimes = replies => JSON.stringify(replies).replace(/"[\da-f-]{36}"|"[\dT:.-]+Z"/g, '""');

/** What a participant and a member outside see of a session, centered this far north, in which everything matched. */
async function viewsFrom(km, sort) {
    const scene = await Scene.build(server);
    const {lat, lon} = northOf(CENTER, km);
    await scene.restart({centerLat: lat, centerLon: lon, sort});
    for (const role of PARTICIPANTS) {
        await scene.connect(role);
        await Promise.all(scene[role].socket.state.candidates.map(({id}) => scene[role].like(id)));
    }
    await scene.host.steer('endSession');
    const {sessionId, group, outsider} = scene;
    const [{latestSession, lastSetup}] = (await outsider.call('listGroups')).groups;
    const history = await outsider.call('listPastSessions', {groupId: group.id});
    return {
        inside: idsOf((await scene.host.steer('getRecap')).matches),
        outside: withoutIdsAndTimes([latestSession, lastSetup, history, await outsider.call('getRecap', {sessionId})]),
    };
}

test.each(sortSchema.options)(
    'sorted by %s, a session looks the same from outside wherever its host stood',
    async sort => {
        const [north, south] = [await viewsFrom(1, sort), await viewsFrom(-1, sort)];
        expect(north.inside).toHaveLength(server.places.length);
        expect(north.inside).toEqual(sort === 'name' ? south.inside : south.inside.toReversed());
        expect(north.outside).toBe(south.outside);
    },
);
