import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../../src/api/camera.js';

jest.mock('expo-camera', () => ({
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: jest.fn(({ ref }) => {
        ref.current = { takePictureAsync: async () => ({ uri: 'file:///Camera/photo.jpg' }) };
        return null;
    }),
}));

const DENIED_RESPONSE = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };

function getCameraViewProps() {
    return CameraView.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('getPermission does not prompt the user', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(DENIED_RESPONSE);
    await camera.getPermission();
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission resolves to the status and canAskAgain', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue(DENIED_RESPONSE);
    expect(await camera.requestPermission()).toEqual({ status: 'denied', canAskAgain: false });
});

test('takePhoto resolves to the URI of the photo', async () => {
    const ref = createRef();
    render(<camera.Preview ref={ref} />);
    expect(await ref.current.takePhoto()).toBe('file:///Camera/photo.jpg');
});

test('isTorchOn enables the torch', () => {
    render(<camera.Preview isTorchOn />);
    expect(getCameraViewProps().enableTorch).toBe(true);
});

test('a mount error reaches onError as an Error', () => {
    const onError = jest.fn();
    render(<camera.Preview onError={onError} />);
    getCameraViewProps().onMountError({ message: 'Camera is in use' });
    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});
