import crypto from 'node:crypto';
import {drawInviteCode} from '../../../server/src/services/groups/drawInviteCode';
import {formGroup, serverForFile} from '../../support/testServer';

const server = serverForFile();

afterEach(() => jest.restoreAllMocks());

/** Makes the next code AAAAAA. */
function rigNextDraw() {
    const randomInt = jest.spyOn(crypto, 'randomInt');
    [...'AAAAAA'].forEach(() => randomInt.mockReturnValueOnce(0));
}

test('a code is not drawn again, whether its group is still being stored or has it already', async () => {
    const ada = await server.signUp();
    await server.db.transaction(async manager => {
        rigNextDraw();
        expect(await drawInviteCode(manager)).toBe('AAAAAA');
        rigNextDraw();
        expect((await formGroup(ada)).inviteCode).not.toBe('AAAAAA');
    });
    rigNextDraw();
    expect((await formGroup(ada)).inviteCode).toBe('AAAAAA');
    rigNextDraw();
    expect((await formGroup(ada)).inviteCode).not.toBe('AAAAAA');
});
