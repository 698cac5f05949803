import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { setAppState } from '../support/deviceEvents.js';
import { openCrop, queryCrop } from '../support/flows.js';
import { pressButton, pressControl, renderApp } from '../support/renderApp.js';

async function pressTakePhoto(cameraState = {}) {
    const services = await renderApp();
    Object.assign(services.camera, cameraState);
    await pressButton('New scan');
    await pressButton('Take photo');
    return services;
}

describe('camera permission', () => {
    const DENIED = { permission: { status: 'denied', canAskAgain: false } };

    test('acceptance check 7: camera denied', async () => {
        await pressTakePhoto(DENIED);

        expect(screen.getByText(/^Gridlift needs the camera/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
        await pressButton('Choose photo');
        expect(queryCrop()).toBeOnTheScreen();
    });

    test('is not requested by launching or choosing a photo', async () => {
        const { camera } = await renderApp();

        await openCrop();

        expect(camera.requestPermission).not.toHaveBeenCalled();
    });

    test('is requested on the first Take photo', async () => {
        const { camera } = await pressTakePhoto();

        expect(camera.requestPermission).toHaveBeenCalledTimes(1);
    });

    test('refused at the prompt shows the explanation', async () => {
        await pressTakePhoto({ promptAnswer: 'denied' });

        expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    });

    test('Open Settings opens the system settings', async () => {
        const { system } = await pressTakePhoto(DENIED);

        await pressButton('Open Settings');

        expect(system.openSettings).toHaveBeenCalledTimes(1);
    });

    test('is checked again on return to the app', async () => {
        const { camera } = await pressTakePhoto(DENIED);

        camera.permission = { status: 'granted', canAskAgain: true };
        await setAppState('active');

        expect(screen.queryByText('Camera access is off')).not.toBeOnTheScreen();
    });
});

describe('camera', () => {
    test('Torch switches the torch on', async () => {
        await pressTakePhoto();

        await pressControl('switch', 'Torch');

        expect(screen.getByTestId('camera-preview-with-torch')).toBeOnTheScreen();
    });

    test('closing Crop returns to the camera for another shot', async () => {
        await pressTakePhoto();
        await pressButton('Shutter');

        await pressButton('Close');

        expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    });

    test('a failed shot shows a message', async () => {
        const { camera } = await pressTakePhoto();
        camera.takePhoto.mockRejectedValue(new Error('Capture failed.'));

        await pressButton('Shutter');

        expect(screen.getByText('Couldn’t get the photo')).toBeOnTheScreen();
    });

    test('a phone without a camera offers Choose photo', async () => {
        await pressTakePhoto({ isAvailable: false });
        await screen.findByText('No camera available');

        await pressButton('Choose photo');

        expect(queryCrop()).toBeOnTheScreen();
    });
});

describe('picker', () => {
    test('a cancelled pick stays on the Source sheet', async () => {
        const { picker } = await renderApp();
        picker.pickImage.mockResolvedValue(null);

        await openCrop();

        expect(screen.getByRole('button', { name: 'Choose photo' })).toBeOnTheScreen();
    });

    test('a failed pick shows a message', async () => {
        const { picker } = await renderApp();
        picker.pickImage.mockRejectedValue(new Error('Pick failed.'));

        await openCrop();

        expect(screen.getByText(/^That photo couldn’t be opened/)).toBeOnTheScreen();
    });

    test('a result that outlived the activity opens Crop at launch', async () => {
        const services = createFakeServices();
        services.picker.getPendingImage.mockResolvedValue('file:///cache/pending.jpg');

        await renderApp(services);

        expect(services.images.importImage).toHaveBeenCalledWith('file:///cache/pending.jpg');
    });
});
