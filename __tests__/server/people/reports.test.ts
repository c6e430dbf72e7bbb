import Report from '../../../server/src/entities/Report';
import {expectRefusal, givePhoto, newsDuring} from '../../support/people';
import {serverForFile} from '../../support/testServer';
import {openSession} from '../../support/testSession';

const server = serverForFile();
let ada, ben, group, message;

const report = (reporter, reported, more = {}) =>
    reporter.call('report', {userId: reported.id, reason: 'Rude', ...more});
const reportsAbout = ({id}) => server.db.manager.findBy(Report, {reportedId: id});

beforeEach(async () => {
    const session = await openSession(server);
    [ada, ben] = session.members;
    group = session.group;
    await ben.say('Something rude');
    message = {sessionId: session.sessionId, id: (await ada.socket.event({type: 'chat.message'})).message.id};
});

test('a report keeps a copy of the name, photo and message, which outlasts the account', async () => {
    await givePhoto(ben);
    await report(ada, ben, {message});
    await ben.call('deleteMe');
    expect(await reportsAbout(ben)).toMatchObject([
        {
            reporterId: ada.id,
            reason: 'Rude',
            displayName: 'Ben',
            messageText: 'Something rude',
            photoJpeg: expect.any(Buffer),
        },
    ]);
});

test('anyone can report a person, who is not told', async () => {
    const stranger = await server.signUp('Cy');
    expect((await newsDuring(server, () => report(ada, stranger))).heardBy(stranger)).toEqual([]);
    expect(await reportsAbout(stranger)).toMatchObject([{displayName: 'Cy', messageText: null, photoJpeg: null}]);
});

test('a message can be reported only by someone who can read it, and only against its sender', async () => {
    const [stranger, latecomer] = [await server.signUp(), await server.signUp()];
    await latecomer.call('joinGroup', {code: group.inviteCode});
    await expectRefusal(report(stranger, ben, {message}), 'not_found');
    await expectRefusal(report(latecomer, ben, {message}), 'not_found');
    await expectRefusal(report(ada, latecomer, {message}), 'not_found');
    await ada.steer('endSession');
    await ada.call('leaveGroup', {groupId: group.id});
    await expectRefusal(report(ada, ben, {message}), 'not_found');
    expect(await reportsAbout(ben)).toEqual([]);
});
