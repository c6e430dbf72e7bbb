import {createStore} from 'zustand/vanilla';
import type {Destination} from '../../definitions/Screens';

export interface Stack {
    id: string;
    kind: 'root' | 'modal';
}

export interface OpenScreen {
    id: string;
    stack: Stack;
    destination: Destination;
}

/** Which screens are open in which stack. react-native-navigation cannot be asked. */
export default class OpenScreens {
    /** Worked out here, because iOS tells a screen nothing when a sheet over it goes away. */
    readonly front = createStore<(Destination & {screenId: string}) | null>(() => null);

    private screens: OpenScreen[] = [];
    private selectedStackId = '';
    private lastNumber = 0;

    get all(): readonly OpenScreen[] {
        return this.screens;
    }

    get inModals(): OpenScreen[] {
        return this.screens.filter(({stack}) => stack.kind === 'modal');
    }

    /** From the bottom up. */
    inStack(stackId: string): OpenScreen[] {
        return this.screens.filter(({stack}) => stack.id === stackId);
    }

    find(screenId: string): OpenScreen | undefined {
        return this.screens.find(({id}) => id === screenId);
    }

    add(stack: Stack, destination: Destination): OpenScreen {
        if (this.screens.length === 0) {
            this.selectedStackId = stack.id;
        }
        const screen = {id: this.newId(destination.name), stack, destination};
        this.screens.push(screen);
        this.updateFront();
        return screen;
    }

    addInNewStack(kind: Stack['kind'], destination: Destination): OpenScreen {
        return this.add({id: this.newId(kind), kind}, destination);
    }

    remove(closed: readonly {id: string}[]): void {
        this.screens = this.screens.filter(screen => !closed.some(({id}) => id === screen.id));
        this.updateFront();
    }

    selectTabOf(screenId: string): void {
        const stack = this.find(screenId)?.stack;
        if (stack?.kind === 'root') {
            this.selectedStackId = stack.id;
            this.updateFront();
        }
    }

    private updateFront(): void {
        const front = this.inModals.at(-1) ?? this.inStack(this.selectedStackId).at(-1);
        if (front?.id !== this.front.getState()?.screenId) {
            this.front.setState(front ? {...front.destination, screenId: front.id} : null, true);
        }
    }

    private newId(name: string): string {
        return `${name}#${++this.lastNumber}`;
    }
}
