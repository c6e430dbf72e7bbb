import {expect, formGroup} from '../support';

export const choose = (phone, name) => phone.screen.getByRole('radio', {name}).click();
export const field = (phone, name) => phone.screen.getByRole('textbox', {name});
export const picker = (phone, name) => phone.screen.getByRole('combobox', {name});
export const filtersRow = phone => phone.screen.getByRole('button', {name: /^Filters/});

/** Goes from Home to Setup in two taps. */
export async function goToSetup(phone) {
    await phone.screen.getByRole('button', {name: /^Lunch/}).click();
    await phone.tap('Start session');
    await expect(phone.title).toHaveText('New session');
}

export async function setUpInNewGroup(phone, ...members) {
    const group = await formGroup(phone, ...members);
    await goToSetup(phone);
    return group;
}

export async function enterAllstonZip(phone) {
    await choose(phone, 'ZIP code');
    await field(phone, 'ZIP code').fill('02134');
    await expect(phone.screen.getByText('60 places', {exact: true})).toBeVisible();
}

/** Taps Start, and gives the snapshot that the server then holds. */
export async function start(phone, server) {
    await phone.tap('Start');
    await expect(phone.screen.getByRole('tablist', {name: 'Session'})).toBeVisible();
    const {groups} = await phone.api('listGroups');
    const {socket} = await server.enter(phone.account, groups[0].latestSession.id);
    return socket.state;
}
