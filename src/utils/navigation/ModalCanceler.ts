import {Navigation} from 'react-native-navigation';
import type {Unsubscribe} from '../../definitions/Observed';
import type OpenScreens from './OpenScreens';
import {CANCEL_BUTTON} from './options';

const HARDWARE_BACK_BUTTON = 'RNN.hardwareBackButton';

/** Sends Cancel, Android's back button and iOS's swipe down the same way, so that a screen can intercept all three. */
export default class ModalCanceler {
    private readonly interceptors = new Map<string, () => void>();

    constructor(
        private readonly screens: OpenScreens,
        private readonly close: (screenId: string) => void,
    ) {
        Navigation.events().registerNavigationButtonPressedListener(({componentId, buttonId}) => {
            if (buttonId === CANCEL_BUTTON || buttonId === HARDWARE_BACK_BUTTON) {
                this.cancel(componentId);
            }
        });
        // This is how iOS reports a swipe down that was not allowed.
        Navigation.events().registerModalAttemptedToDismissListener(({componentId: stackId}) => {
            const [first] = screens.inStack(stackId);
            if (first) {
                this.cancel(first.id);
            }
        });
    }

    intercept(screenId: string, interceptor: () => void): Unsubscribe {
        this.interceptors.set(screenId, interceptor);
        this.allowSwipeDown(screenId, false);
        return () => {
            this.interceptors.delete(screenId);
            this.allowSwipeDown(screenId, true);
        };
    }

    private cancel(screenId: string): void {
        const interceptor = this.interceptors.get(screenId);
        if (interceptor) {
            interceptor();
        } else {
            this.close(screenId);
        }
    }

    private allowSwipeDown(screenId: string, swipeToDismiss: boolean): void {
        const stack = this.screens.find(screenId)?.stack;
        if (stack?.kind === 'modal') {
            Navigation.mergeOptions(stack.id, {modal: {swipeToDismiss}});
        }
    }
}
