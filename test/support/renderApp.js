import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { mockDeviceEvents } from './deviceEvents.js';

const PHONE_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** The tab navigator updates its state on a 32 ms timer after mounting and after a switch. */
const TAB_SETTLE_MS = 40;

/** Lets the pending promises of the fakes settle, and renders the result. */
export async function flushPromises(delayMs = 0) {
    await act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

/** Like waitFor, then runs inside act the effects that have become pending meanwhile. */
export async function waitUntil(assertion) {
    await waitFor(assertion);
    await flushPromises();
}

/** Launches the whole app and returns its `services` once the launch has settled. */
export async function renderApp(services = createFakeServices()) {
    mockDeviceEvents();
    ActionSheetIOS.showActionSheetWithOptions = jest.fn();
    render(
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
            <App services={services} />
        </SafeAreaProvider>,
    );
    await flushPromises();
    await flushPromises(TAB_SETTLE_MS);
    return services;
}

/** Closes the app and launches it again on the same stored data. */
export async function restartApp(services) {
    screen.unmount();
    await flushPromises();
    await renderApp(services);
}

/** Waits for the control with the accessible `name`, presses it and lets its handler settle. */
export async function pressControl(role, name) {
    fireEvent.press(await screen.findByRole(role, { name }));
    await flushPromises();
}

export const pressButton = (name) => pressControl('button', name);

/** Presses the button twice before the next render, as a fast double tap does. */
export async function doubleTapButton(name) {
    const button = await screen.findByRole('button', { name });
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await flushPromises();
}

export async function selectTab(name) {
    await pressControl('tab', name);
    await flushPromises(TAB_SETTLE_MS);
}

/** Returns the options of the action menu that was opened last. */
export function getActionMenu() {
    return ActionSheetIOS.showActionSheetWithOptions.mock.lastCall[0];
}

/** Selects the option `label` of the action menu that was opened last. */
export async function selectMenuAction(label) {
    const [{ options }, onSelect] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
    if (!options.includes(label)) throw new Error(`No option "${label}" in [${options}].`);
    await act(async () => {
        onSelect(options.indexOf(label));
    });
    await flushPromises();
}

/** Reports a measured size for `element`, since the test renderer computes no layout. */
export function setLayout(element, { width, height }) {
    fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}
