// The server cannot load under React Native's Jest preset, so it runs as a child process until its parent lets go.
import {insertRestaurants} from '../../support/restaurants';
import {startTestServer} from '../../support/testServer';

async function serve() {
    const server = await startTestServer();
    process.once('disconnect', () => server.stop());
    const restaurants = await insertRestaurants(server.db, Array(5).fill({openingHours: 'Mo-Su 11:00-22:00'}));
    process.send({url: server.url, center: restaurants[0]});
}

void serve();
