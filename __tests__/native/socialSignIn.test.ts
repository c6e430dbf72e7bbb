import {authorize} from 'react-native-app-auth';
import {socialSignIn} from '../../src/utils/socialSignIn';

const provider = {id: 'work', name: 'Work', issuer: 'https://id.example.com', clientId: 'noshnod'};
const refuse = (code, message) => authorize.mockRejectedValue(Object.assign(new Error(message), {code}));

test('social sign-in runs the code flow with PKCE and a nonce', async () => {
    const idToken = `header.${btoa('{"nonce":"once"}')}.signature`;
    authorize.mockResolvedValue({idToken});
    expect(await socialSignIn.authorize(provider)).toEqual({idToken, nonce: 'once'});
    expect(authorize.mock.lastCall[0]).toMatchObject({
        issuer: provider.issuer,
        clientId: provider.clientId,
        redirectUrl: 'app.noshnod:/oauthredirect',
        usePKCE: true,
        useNonce: true,
    });
});

test.each([
    ['authentication_error', 'User cancelled flow'],
    ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
    ['authentication_failed', 'Der Vorgang konnte nicht abgeschlossen werden. (org.openid.appauth.general-Fehler -3.)'],
    ['access_denied', 'The user said no'],
])('%s, "%s", means that the user canceled', async (code, message) => {
    refuse(code, message);
    expect(await socialSignIn.authorize(provider)).toBeNull();
});

test('any other failure is passed on', async () => {
    refuse('service_configuration_fetch_error', 'Network error');
    await expect(socialSignIn.authorize(provider)).rejects.toThrow('Network error');
});
