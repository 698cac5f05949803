import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const backHandlers = [];
const appStateHandlers = [];

function createSubscriber(handlers, expectedEventName) {
    return (eventName, handler) => {
        if (eventName === expectedEventName) handlers.push(handler);
        return {
            remove() {
                const index = handlers.indexOf(handler);
                if (index >= 0) handlers.splice(index, 1);
            },
        };
    };
}

/** Replaces the native event sources of BackHandler and AppState with the functions below. */
export function mockDeviceEvents() {
    BackHandler.addEventListener = createSubscriber(backHandlers, 'hardwareBackPress');
    AppState.addEventListener = createSubscriber(appStateHandlers, 'change');
}

/** Presses Android's back button: the newest handler that returns true consumes it. */
export async function pressBackButton() {
    await act(async () => [...backHandlers].reverse().some((handler) => handler()));
}

/** `appState` is 'active', 'inactive' or 'background'. */
export async function setAppState(appState) {
    await act(async () => [...appStateHandlers].forEach((handler) => handler(appState)));
}
