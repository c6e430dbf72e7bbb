import {gather, showPanel} from '../deck/scene';

export const composer = phone => phone.screen.getByRole('textbox', {name: 'Message'});
export const bubbles = phone => phone.screen.getByRole('button', {name: /^(You|Ada|Ben): /});

export async function send(phone, text) {
    await composer(phone).fill(text);
    await phone.tap('Send');
}

/** Opens the chat of a new session on `phone`, with Ben, who has no phone. */
export async function chatWithBen(phone, server) {
    const account = await server.createAccount('Ben');
    const {sessionId, group} = await gather([phone, account]);
    await showPanel(phone, 'Chat');
    return {sessionId, group, ben: await server.enter(account, sessionId)};
}
