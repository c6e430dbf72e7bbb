import type {ComponentType} from 'react';
import type {ScreenHostProps, Tab} from '../../../src/definitions/Navigator';
import type {Destination} from '../../../src/definitions/Screens';

export type OpenScreen = Destination & {screenId: string; title?: string; Component: ComponentType<ScreenHostProps>};

export interface Stack {
    tab?: Tab;
    isModal?: boolean;
    screens: OpenScreen[];
}

/** The roots are the tabs' stacks, or a single stack without a tab. Modals follow them, in the order opened. */
export interface Layout {
    stacks: Stack[];
    selectedRoot: number;
}

export function frontStack({stacks, selectedRoot}: Layout): Stack | undefined {
    return stacks.findLast(stack => stack.isModal) ?? stacks[selectedRoot];
}

export function frontScreen(layout: Layout): OpenScreen | null {
    return frontStack(layout)?.screens.at(-1) ?? null;
}

/** Only the top of a stack can be pushed on, so a double tap opens one screen. */
export function withPushed(stacks: Stack[], ontoScreenId: string, screen: OpenScreen): Stack[] {
    return stacks.map(stack =>
        stack.screens.at(-1)?.screenId === ontoScreenId ? {...stack, screens: [...stack.screens, screen]} : stack,
    );
}

export function withClosed(stacks: Stack[], closedScreenId: string): Stack[] {
    return stacks.flatMap(stack => {
        const depth = stack.screens.findIndex(({screenId}) => screenId === closedScreenId);
        if (depth === 0 && stack.isModal) {
            return [];
        }
        return depth > 0 ? {...stack, screens: stack.screens.slice(0, depth)} : stack;
    });
}
