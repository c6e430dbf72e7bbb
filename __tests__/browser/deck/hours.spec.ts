import {DateTime} from 'luxon';
import {expect, test} from '../support';
import {expectOnTop, gather, swipeAs, topCard, waitMinutes} from './scene';

const tomorrowInBoston = hour => DateTime.now().setZone('America/New_York').plus({days: 1}).set({hour}).startOf('hour');
const isOpen = ({schedule}, hour) =>
    schedule?.intervals.some(([start, end]) => start <= +tomorrowInBoston(hour) && +tomorrowInBoston(hour) < end);

/** At noon in Boston, a phone in Tokyo looks at a place that opens only for dinner. */
async function showDinnerPlace({openPhone, server}, setup = {}) {
    server.clock.set(tomorrowInBoston(12).toJSDate());
    const phone = await openPhone({timeZone: 'Asia/Tokyo'});
    const {cards, sessionId} = await gather([phone], setup);
    const index = cards.findIndex(card => !isOpen(card, 12) && isOpen(card, 19) && isOpen(card, 20));
    await swipeAs(server, phone, sessionId, {pass: cards.slice(0, index)});
    await expectOnTop(phone, cards[index]);
    return phone;
}

test("a card's open status is in the area's time zone, and stays current", async ({openPhone, server}) => {
    const ada = await showDinnerPlace({openPhone, server});
    await expect(topCard(ada)).toContainText(/Opens at [1-7](:30)? PM/);

    await waitMinutes(server, 7 * 60);

    await expect(topCard(ada)).toContainText('Open until');
});

test('cards show their status at the time for which the meal is planned', async ({openPhone, server}) => {
    const ada = await showDinnerPlace({openPhone, server}, {openAt: tomorrowInBoston(19).toISO()});

    await expect(topCard(ada)).toContainText('At 7 PM: Open until');
});
