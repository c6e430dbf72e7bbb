import type {Destination} from '../definitions/Screens';

export interface Toast {
    tone: 'info' | 'match' | 'error';
    title: string;
    body?: string;
    /** Where a tap leads. */
    destination?: Destination;
    /** A toast replaces an earlier one on the same topic, which is its title unless given. */
    topic?: string;
}
