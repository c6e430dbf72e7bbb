import {issueResetCode} from '../../../server/src/services/accounts/resetCodes';
import {expectRefusal, newsDuring, outcomesOf, signInAgain, signInIdOf} from '../../support/people';
import {serverForFile} from '../../support/testServer';

const server = serverForFile();
const newPassword = 'battery staple';
const reset = ({email}, code) => server.call('resetPassword', {email, code, password: newPassword});

test('changing the password signs other phones out, and keeps this one', async () => {
    const ada = await server.signUp();
    const otherPhone = await signInAgain(server, ada);
    const news = await newsDuring(server, () =>
        ada.call('changePassword', {currentPassword: ada.password, newPassword}),
    );
    expect(news.disconnected).toEqual([signInIdOf(otherPhone)]);
    await expectRefusal(otherPhone.call('getMe'), 'unauthorized');
    await ada.refresh();
    await expectRefusal(signInAgain(server, ada), 'invalid_credentials');
    expect((await signInAgain(server, {...ada, password: newPassword})).id).toBe(ada.id);
});

test('changing the password takes the current one', async () => {
    const ada = await server.signUp();
    await expectRefusal(ada.call('changePassword', {currentPassword: 'wrong horse', newPassword}), 'wrong_password');
    expect((await signInAgain(server, ada)).id).toBe(ada.id);
});

test('a reset code sets the password and signs every phone out, however it is typed', async () => {
    const ada = await server.signUp();
    const code = await issueResetCode(server.context, ada.id);
    const recovered = server.toAccount(await reset(ada, code.toLowerCase().replaceAll('-', ' ')));
    expect((await recovered.call('getMe')).user.id).toBe(ada.id);
    await expectRefusal(ada.call('getMe'), 'unauthorized');
    expect((await signInAgain(server, {...ada, password: newPassword})).id).toBe(ada.id);
});

test('a reset code works once, and only for its own account', async () => {
    const [ada, ben] = [await server.signUp(), await server.signUp()];
    const code = await issueResetCode(server.context, ada.id);
    await expectRefusal(reset(ben, code), 'invalid_reset_code');
    await expectRefusal(reset({email: 'nobody@example.com'}, code), 'invalid_reset_code');
    expect(await outcomesOf([reset(ada, code), reset(ada, code)])).toEqual(['invalid_reset_code', 'ok']);
});

test.each([
    ['a newer code', ada => issueResetCode(server.context, ada.id)],
    ['a change of password', ada => ada.call('changePassword', {currentPassword: ada.password, newPassword})],
    ['24 hours', () => server.clock.advance(24 * 60 * 60_000)],
])('a reset code is void after %s', async (_, happen) => {
    const ada = await server.signUp();
    const code = await issueResetCode(server.context, ada.id);
    await happen(ada);
    await expectRefusal(reset(ada, code), 'invalid_reset_code');
});
