import {DateTime} from 'luxon';
import {waitMinutes} from '../deck/scene';
import {groupRow, text} from '../groups/steps';
import {expect, formGroup, startSession, test} from '../support';

const decisionCard = phone => phone.screen.getByRole('button', {name: /^Going to/});

/** At noon, a new account's group of one matches on a place and chooses it. */
async function decideAtNoon(server) {
    server.clock.set(DateTime.fromObject({hour: 12}, {zone: 'America/New_York'}).plus({days: 1}).toJSDate());
    const account = await server.createAccount('Ada');
    const {session, candidates} = await startSession(account, await formGroup(account));
    const host = await server.enter(account, session.id);
    await host.like(candidates[0].id);
    await host.steer('decide', {restaurantId: candidates[0].id});
    return {account, place: candidates[0], end: () => host.steer('endSession')};
}

test('Home shows the decision for the rest of the day, and asks for a rating the next', async ({openPhone, server}) => {
    const {account, place, end} = await decideAtNoon(server);
    const ada = await openPhone({account});
    await expect(decisionCard(ada)).toContainText(`Going to ${place.name}`);
    await expect(decisionCard(ada)).toContainText('Sample');
    await decisionCard(ada).click();
    await expect(ada.button('Directions')).toBeVisible();
    await ada.tap('Back');

    await end();
    await expect(groupRow(ada)).toContainText('Just you');
    await decisionCard(ada).click();
    await expect(ada.screen.getByRole('radiogroup')).toBeVisible();
    await ada.tap('Back');
    const prompt = text(ada, `How was ${place.name}?`);
    await expect(prompt).toHaveCount(0);

    await waitMinutes(server, 20 * 60);
    await expect(prompt).toBeVisible();
    await expect(decisionCard(ada)).toHaveCount(0);
    await ada.expectAccessible();
    await ada.screen.getByRole('radio', {name: '4 stars'}).click();
    await expect(prompt).toHaveCount(0);
    expect((await ada.api('listRatings')).ratings).toEqual([{restaurantId: place.id, stars: 4}]);
});

test('a dismissed rating prompt stays away after a restart', async ({openPhone, server}) => {
    const {account, place, end} = await decideAtNoon(server);
    await end();
    await waitMinutes(server, 20 * 60);
    const ada = await openPhone({account});
    await ada.tap('Dismiss');
    await expect(text(ada, `How was ${place.name}?`)).toHaveCount(0);

    // With its own clock right, the phone would ask at once, without waiting for the server's time.
    await ada.page.clock.setSystemTime(server.clock.now());
    await Promise.all([ada.page.waitForResponse('**/ratings'), ada.restart()]);
    await expect(groupRow(ada)).toBeVisible();
    await expect(text(ada, `How was ${place.name}?`)).toHaveCount(0);
});
