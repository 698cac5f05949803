import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

const PHOTO_QUALITY = 0.95;

/**
 * The live image of the back camera. `ref.current.takePhoto()` resolves to the URI of a cache file.
 * iOS crops the photo to the aspect ratio of this view, so lay it out at 3:4.
 */
export default function CameraPreview({ ref, style, isTorchOn, onReady, onError }) {
    const cameraViewRef = useRef(null);

    useImperativeHandle(
        ref,
        () => ({
            async takePhoto() {
                const photo = await cameraViewRef.current.takePictureAsync({
                    quality: PHOTO_QUALITY,
                });
                return photo.uri;
            },
        }),
        [],
    );

    return (
        <CameraView
            ref={cameraViewRef}
            style={style}
            facing="back"
            animateShutter={false}
            enableTorch={isTorchOn}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={onReady}
            onMountError={({ message }) => onError(new Error(message))}
        />
    );
}
