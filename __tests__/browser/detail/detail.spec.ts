import {expectText, gather, placeRow, showPanel, swipeAs} from '../deck/scene';
import {expect, test} from '../support';

/** Makes a match of the first card that `fits`, and opens it. */
async function openDetail(phone, server, fits) {
    const {cards, sessionId} = await gather([phone]);
    const place = cards.find(fits);
    await swipeAs(server, phone, sessionId, {like: [place]});
    await showPanel(phone, 'Matches');
    await placeRow(phone, place).press('Enter');
    await expect(phone.title).toHaveText('Details');
    return {place, sessionId};
}

test('Acceptance 11: Detail buttons', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {place} = await openDetail(ada, server, card => card.phone && !card.website && !card.menuUrl);

    await ada.tap('Call');

    await expect.poll(ada.opened).toEqual([`tel:${place.phone.replaceAll(' ', '')}`]);
    await expect(ada.button('Website')).toBeHidden();
    await expect(ada.button('Menu')).toBeHidden();
    await ada.expectAccessible();
});

test("the detail shows the address and the week's hours, and opens the website and menu", async ({
    openPhone,
    server,
}) => {
    const ada = await openPhone({dark: true});
    const {place} = await openDetail(
        ada,
        server,
        card => card.address && card.schedule && card.website && card.menuUrl,
    );

    await expectText(ada, place.address);
    await expect(ada.screen.getByText(/^\w+day$/)).toHaveCount(7);
    await ada.tap('Website');
    await ada.tap('Menu');

    await expect.poll(ada.opened).toEqual([place.website, place.menuUrl]);
    await ada.expectAccessible();
});

test('a field without data shows a dash', async ({openPhone, server}) => {
    const ada = await openPhone();
    await openDetail(ada, server, card => !card.priceLevel);

    await expect(ada.screen.getByText('Price', {exact: true}).locator('..')).toHaveText('—Price');
});

test('a match can be rated from its detail once the session has ended', async ({openPhone, server}) => {
    const ada = await openPhone();
    const {place, sessionId} = await openDetail(ada, server, (_card, index) => index === 59);
    const fourStars = ada.screen.getByRole('radio', {name: '4 stars'});
    await expect(fourStars).toBeHidden();
    await ada.tap('Back');

    await ada.api('endSession', {sessionId});
    await expectText(ada, 'This session has ended');
    await placeRow(ada, place).press('Enter');
    await fourStars.click();

    await expect.poll(async () => (await ada.api('listRatings')).ratings).toEqual([{restaurantId: place.id, stars: 4}]);
    await expect(fourStars).toBeChecked();
});
