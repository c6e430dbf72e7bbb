import {takeTurn} from '../../../server/src/utils/scheduling/turns';

test('the event loop comes round between the turns of a burst of searches', async () => {
    const order = [];
    const search = async () => {
        await takeTurn();
        order.push('search');
        await new Promise(setImmediate);
        order.push('other work');
    };
    await Promise.all([search(), search(), search(), search()]);
    expect(order.indexOf('other work')).toBeLessThan(order.lastIndexOf('search'));
});
