import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openCrop, waitForEditor } from '../support/flows.js';
import { flushPromises, pressButton, renderApp, setLayout } from '../support/renderApp.js';
import { readStoredSheets } from '../support/storedSheets.js';

/** Leaves 400 × 300 points for the 4:3 image, after the room for the handles. */
const CROP_AREA_SIZE = { width: 456, height: 700 };

async function renderCrop() {
    const services = await renderApp();
    await openCrop();
    setLayout(screen.getByTestId('crop-area'), CROP_AREA_SIZE);
    return services;
}

async function dragCorner(index, translation) {
    await act(async () =>
        fireGestureHandler(getByGestureTestId(`crop-corner-${index}`), [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            translation,
            { state: State.END },
        ]),
    );
}

async function readTable({ images }) {
    await pressButton('Read table');
    await waitForEditor();
    return images.transformImage.mock.calls[0][1];
}

test('without dragging, the whole photo is read', async () => {
    const services = await renderCrop();

    expect(await readTable(services)).toEqual({ quarterTurnCount: 0, cropBox: null });
});

test('the image is cut to the bounding rectangle of the corners', async () => {
    const services = await renderCrop();

    await dragCorner(1, { translationX: -100, translationY: 0 });
    await dragCorner(2, { translationX: -200, translationY: 0 });

    expect((await readTable(services)).cropBox).toEqual({ x: 0, y: 0, w: 0.75, h: 1 });
});

test('the corners are stored for Retry', async () => {
    const services = await renderCrop();

    await dragCorner(2, { translationX: -100, translationY: -75 });
    await readTable(services);

    const [sheet] = await readStoredSheets(services);
    expect(sheet.cropCorners[2]).toEqual({ x: 0.75, y: 0.75 });
});

test('a screen reader can move a corner inwards', async () => {
    await renderCrop();

    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Top left corner')).toHaveAccessibilityValue({
        text: '5% across, 5% down',
    });
});

test('Rotate turns the photo clockwise', async () => {
    const services = await renderCrop();

    await pressButton('Rotate');

    expect((await readTable(services)).quarterTurnCount).toBe(1);
});

test('Reset restores the corners and the rotation', async () => {
    const services = await renderCrop();
    await dragCorner(0, { translationX: 50, translationY: 50 });
    await pressButton('Rotate');

    await pressButton('Reset');

    expect(await readTable(services)).toEqual({ quarterTurnCount: 0, cropBox: null });
});

test('Close deletes the cached copies of the photo', async () => {
    const { files } = await renderCrop();

    await pressButton('Close');
    await flushPromises();

    expect(files.cachedImages.size).toBe(0);
});

test.each(['files', 'keyValueStore'])(
    'a failed write to %s shows Not enough space and leaves no sheet',
    async (serviceName) => {
        const services = await renderCrop();
        services[serviceName].isFull = true;

        await pressButton('Read table');

        expect(screen.getByText('Not enough space')).toBeOnTheScreen();
        expect(await readStoredSheets(services)).toEqual([]);
        expect(services.files.storedImages.size).toBe(0);
    },
);

test('the photo can be read once there is space again', async () => {
    const { files } = await renderCrop();
    files.isFull = true;
    await pressButton('Read table');
    await pressButton('OK');

    files.isFull = false;
    await pressButton('Read table');

    expect(await screen.findByText('5 rows × 3 columns')).toBeOnTheScreen();
});

test('a photo that cannot be copied in shows Not enough space', async () => {
    const { images } = await renderApp();
    images.importImage.mockRejectedValue(new Error('The file system is full.'));

    await openCrop();

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
});
