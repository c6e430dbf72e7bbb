import {expect} from '../support';

export const text = (phone, words) => phone.screen.getByText(words, {exact: true});
export const shownCode = phone => phone.screen.getByText(/^[A-Z2-9]{6}$/);
export const memberCount = phone => phone.screen.getByRole('heading', {name: /^\d+ members?$/});

/** A group's row on Home. */
export const groupRow = (phone, name = 'Lunch') =>
    phone.screen.getByRole('button', {name: new RegExp(`^${name} (You|Just you|Active session)`)});

export async function openGroup(phone, name = 'Lunch') {
    await groupRow(phone, name).click();
    await expect(phone.title).toHaveText(name);
}

export async function createCoworkers(server, count) {
    const coworkers = [];
    while (coworkers.length < count) {
        coworkers.push(await server.createAccount(`Coworker ${coworkers.length + 1}`));
    }
    return coworkers;
}
