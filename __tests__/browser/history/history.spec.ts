import {expectText, gather, placeRow, swipeAs} from '../deck/scene';
import {expect, formGroup, startSession, test} from '../support';

const pastSessions = phone => phone.screen.getByRole('button', {name: /(Today|Yesterday) · /});

/** Ben hosts a session that matches on its first card and ends. Only he likes the second. */
async function pastSession(server, ...others) {
    const account = await server.createAccount('Ben');
    const group = await formGroup(account, ...others);
    const {session, candidates} = await startSession(account, group);
    const [match, nearMatch] = candidates;
    const ben = await server.enter(account, session.id);
    await Promise.all([ben.like(match.id), ben.like(nearMatch.id), ben.say('See you there')]);
    await Promise.all(others.map(other => swipeAs(server, other, session.id, {like: [match]})));
    await ben.steer('endSession');
    return {ben, group, match, nearMatch};
}

test('Acceptance 12: History', async ({openPhone, server}) => {
    const [ada, ben] = [await openPhone(), await server.createAccount('Ben')];
    await ada.tab('History').click();
    await expectText(ada, 'No past sessions yet');
    const {sessionId, cards} = await gather([ada, ben]);
    await swipeAs(server, ben, sessionId, {like: [cards[0]]});
    await ada.tap('Like');
    await expect(ada.screen.getByRole('tab', {name: 'Matches, 1'})).toBeVisible();
    await ada.tap('Session options');
    await ada.tap('End session');
    await ada.tap('End it');
    await ada.tap('Back');

    await ada.tab('History').click();
    for (const fact of [cards[0].name, 'Allston, MA 02134', '1 match']) {
        await expect(pastSessions(ada)).toContainText(fact);
    }
    await ada.expectAccessible();
    await pastSessions(ada).click();
    await expectText(ada, 'Liked by everyone');
    await expect(placeRow(ada, cards[0])).toBeVisible();
    await expect(ada.screen.getByRole('button', {name: /^(Like|Pass|Undo|Go here)\b/})).toHaveCount(0);
    await ada.expectAccessible();
});

test('a participant rates a match, changes the rating, and reads the chat', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {match} = await pastSession(server, ada);
    const storedRatings = async () => (await ada.api('listRatings')).ratings;
    await ada.tab('History').click();
    await pastSessions(ada).click();
    await expect(ada.screen.getByText('Liked by 1 of 2')).toBeVisible();
    await expect(ada.screen.getByRole('radiogroup')).toHaveAccessibleName(`Your rating of ${match.name}`);
    for (const stars of [5, 3]) {
        await ada.screen.getByRole('radio', {name: `${stars} stars`}).click();
        await expect.poll(storedRatings).toEqual([{restaurantId: match.id, stars}]);
    }

    await ada.tap('Read the chat');
    await expect(ada.button('Ben: See you there')).toBeVisible();
    await expect(ada.screen.getByRole('textbox')).toHaveCount(0);
});

test('a later member sees only the matches, and a removed one nothing', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {ben, group, match} = await pastSession(server, await server.createAccount('Cy'));
    await ada.api('joinGroup', {code: group.inviteCode});
    await ada.tab('History').click();
    await pastSessions(ada).click();
    await expectText(ada, 'Liked by everyone');
    await expect(ada.screen.getByText(/Read the chat|Been there|Near-matches|\d mi/)).toHaveCount(0);

    await ben.call('removeMember', {groupId: group.id, userId: ada.id});
    await expect(ada.screen.getByText(match.name)).toBeHidden();
    await ada.tap('Back');
    await expectText(ada, 'No past sessions yet');
});

test('history that was seen opens offline, from a cold start', async ({openPhone, server}) => {
    const ada = await openPhone();
    await pastSession(server, ada);
    await ada.tab('History').click();
    await pastSessions(ada).click();
    await expect.poll(() => ada.page.evaluate(() => JSON.stringify(localStorage))).toContain('getRecap');
    await ada.setAirplaneMode(true);
    await ada.restart();
    await ada.tab('History').click();
    await pastSessions(ada).click();
    await expectText(ada, 'Liked by everyone');
});

test('"See all" pages through every session of a group', async ({openPhone, server}) => {
    const account = await server.createAccount('Ada');
    const group = await formGroup(account);
    for (let number = 1; number <= 22; number++) {
        const {session} = await startSession(account, group, {areaLabel: `Area ${number}`, radiusKm: 1});
        await account.call('endSession', {sessionId: session.id});
    }
    const ada = await openPhone({account});
    await ada.tab('History').click();
    await expect(pastSessions(ada)).toHaveText([/Area 22/, /Area 21/, /Area 20/, /Area 19/]);
    await ada.tap('See all');
    await expect(ada.title).toHaveText('Lunch');
    await ada.expectAccessible();
    await expect(async () => {
        await pastSessions(ada).last().scrollIntoViewIfNeeded();
        expect(await pastSessions(ada).count()).toBe(22);
    }).toPass();
});
