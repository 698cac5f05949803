import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * Returns a camera whose permission starts undetermined. The system prompt answers with
 * `promptAnswer`; without `isAvailable`, the preview reports an error.
 */
export function createFakeCamera(files) {
    function FakeCameraPreview({ ref, isTorchOn, onReady, onError }) {
        useImperativeHandle(ref, () => ({ takePhoto: camera.takePhoto }));
        const reportStatus = useEffectEvent(() =>
            camera.isAvailable ? onReady() : onError(new Error('No camera device.')),
        );
        useEffect(() => {
            reportStatus();
        }, []);
        return <View testID={isTorchOn ? 'camera-preview-with-torch' : 'camera-preview'} />;
    }

    const camera = {
        permission: { status: 'undetermined', canAskAgain: true },
        promptAnswer: 'granted',
        isAvailable: true,
        takePhoto: jest.fn(async () => files.addCachedImage()),
        getPermission: async () => camera.permission,
        requestPermission: jest.fn(async () => {
            camera.permission = { status: camera.promptAnswer, canAskAgain: false };
            return camera.permission;
        }),
        Preview: FakeCameraPreview,
    };
    return camera;
}
