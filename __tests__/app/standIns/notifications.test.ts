import {randomUUID} from 'node:crypto';
import {group, sessionId} from './samples';
import {phone, realtime, sendHeartbeat, setScene} from './scene';

setScene();

test('the phone drops a notification about the screen that it is showing', async () => {
    const {navigator, shownNotifications} = phone.device;
    navigator.register([{name: 'Sessions/Show', load: () => () => null}]);
    await navigator.showAlone({name: 'Sessions/Show', params: {sessionId}});
    for (const [title, id] of Object.entries({Here: sessionId, Elsewhere: randomUUID()})) {
        const data = {kind: 'match', groupId: group.id, sessionId: id};
        realtime.broadcast({type: 'notification', title, body: 'Place 1', data});
    }
    await sendHeartbeat();
    expect(shownNotifications).toMatchObject([{title: 'Elsewhere'}]);
});
