import {randomUUID} from 'node:crypto';
import {befriend} from '../../support/people';
import {text} from '../groups/steps';
import {expect, test} from '../support';

const sections = phone => phone.screen.getByRole('heading', {name: /^(Requests|Your friends|Sent)$/});
const searchField = phone => phone.screen.getByLabel('Name or email');

async function openSearch(phone) {
    await phone.tab('Friends').click();
    await phone.tap('Find friends');
}

test('a request badges a Friends tab that was never opened, and accepting it shows on both phones', async ({
    openPhone,
}) => {
    const name = `Ben ${randomUUID().slice(0, 8)}`;
    const [ada, ben] = await Promise.all([openPhone({name: 'Ada'}), openPhone({name, dark: true})]);
    await openSearch(ada);
    await searchField(ada).fill(name.toUpperCase());
    await expect(ada.button(`Add ${name}`)).toBeVisible();
    await ada.expectAccessible();
    await ada.tap(`Add ${name}`);
    await expect(text(ada, 'Request sent')).toBeVisible();

    await expect(ben.tab('Friends')).toContainText('1');
    await ben.tab('Friends').click();
    await expect(sections(ben)).toHaveText(['Requests']);
    await ben.expectAccessible();
    await ben.tap('Accept Ada');
    await expect(sections(ben)).toHaveText(['Your friends']);
    await expect(ben.tab('Friends')).not.toContainText('1');
    await expect(text(ada, 'Friend')).toBeVisible();
});

test('an email finds someone only when it is exact, and a failed search can be retried', async ({
    openPhone,
    server,
}) => {
    const cy = await server.createAccount('Cy');
    const ada = await openPhone();
    await openSearch(ada);
    await searchField(ada).fill(cy.email.slice(0, -1));
    await expect(text(ada, 'Nobody found')).toBeVisible();

    await ada.page.route('**/users/search', route => route.abort());
    await searchField(ada).fill(cy.email);
    await expect(ada.button('Retry')).toBeVisible();
    await ada.page.unroute('**/users/search');
    await ada.tap('Retry');
    await expect(ada.button('Add Cy')).toBeVisible();
    await ada.tap('Clear');
    await expect(ada.button('Add Cy')).toHaveCount(0);
});

test('requests can be declined and withdrawn, and removing a friend asks first', async ({openPhone, server}) => {
    const [ben, cy, dee] = await Promise.all(['Ben', 'Cy', 'Dee'].map(name => server.createAccount(name)));
    const ada = await openPhone();
    await ben.call('requestFriend', {userId: ada.id});
    await befriend(ada.account, cy);
    await ada.api('requestFriend', {userId: dee.id});
    await ada.tab('Friends').click();
    await expect(sections(ada)).toHaveText(['Requests', 'Your friends', 'Sent']);

    await ada.tap('Decline Ben');
    await expect(sections(ada)).toHaveText(['Your friends', 'Sent']);
    await ada.tap('Dee');
    await ada.tap('Withdraw friend request');
    await expect(sections(ada)).toHaveText(['Your friends']);
    await ada.tap('Cy');
    await ada.tap('Remove friend');
    await ada.tap('Remove');
    await expect(text(ada, 'No friends yet')).toBeVisible();
    await ada.expectAccessible();
    expect(await ada.api('listFriends')).toEqual({friends: [], incoming: [], outgoing: []});
});
