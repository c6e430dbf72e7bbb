import {createLane} from '../../utils/scheduling/createLane';

// These belong to the process, as Node's thread pool does. Together they leave one of its four threads, and most of
// the database's connections, to everything else.
export const passwordLane = createLane({running: 2, waiting: 500});
export const photoLane = createLane({running: 1, waiting: 24});
