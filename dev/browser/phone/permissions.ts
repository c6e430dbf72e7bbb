import type {Permission} from '../../../src/definitions/Device';
import {askPermission} from './sheets';
import type {System} from './system';

const QUESTIONS = {
    locationPermission: 'Allow Noshnod to use your location?',
    notificationPermission: 'Allow Noshnod to send you notifications?',
};

/** Prompts once, as iOS does, and from then on repeats the answer. */
export function createPermission(system: System, name: keyof typeof QUESTIONS): Permission {
    return {
        check: async () => system.getState()[name],
        async request() {
            if (system.getState()[name] === 'undetermined') {
                system.setState({[name]: (await askPermission(QUESTIONS[name])) ? 'granted' : 'denied'});
            }
            return system.getState()[name];
        },
    };
}
