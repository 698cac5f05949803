import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button.js';
import CaptureLayout from '../components/capture/CaptureLayout.js';
import ShutterButton from '../components/capture/ShutterButton.js';
import Viewfinder from '../components/capture/Viewfinder.js';
import MessageScreen from '../components/MessageScreen.js';
import ToolbarButton from '../components/ToolbarButton.js';
import { useErrorDialog } from '../components/useErrorDialog.js';
import { discardCachedImage } from '../state/scan/discardCachedImage.js';
import { useServices } from '../state/ServicesContext.js';
import { useSingleFlight } from '../state/useSingleFlight.js';
import { useRouteActions } from './useRouteActions.js';

const PHOTO_FAILURE = {
    title: 'Couldn’t get the photo',
    message: 'Check that your phone has free space, then try again.',
};

export default function Camera({ navigation, route }) {
    const { isAddingPage } = route.params;
    const { camera, picker, files, haptics } = useServices();
    const { closeRoute } = useRouteActions();
    const showError = useErrorDialog();
    const isFocused = useIsFocused();
    const preview = useRef(null);
    const [status, setStatus] = useState('starting');
    const [isTorchOn, setIsTorchOn] = useState(false);

    // The preview is unmounted behind Crop, so it has to report readiness again on return.
    useEffect(() => navigation.addListener('blur', () => setStatus('starting')), [navigation]);

    const [openPhoto, isBusy] = useSingleFlight(async (getPhotoUri) => {
        try {
            const sourceUri = await getPhotoUri();
            if (!sourceUri) return;
            if (navigation.isFocused()) navigation.push('Crop', { sourceUri, isAddingPage });
            else await discardCachedImage(files, sourceUri);
        } catch (error) {
            if (navigation.isFocused()) showError(error, PHOTO_FAILURE);
        }
    });

    function takePhoto() {
        haptics.playLightImpact();
        return preview.current.takePhoto();
    }

    if (status === 'unavailable') {
        return (
            <MessageScreen
                headerTitle="Take photo"
                icon="camera-off-outline"
                title="No camera available"
                message="The camera couldn’t be started. You can still choose a photo."
            >
                <Button
                    label="Choose photo"
                    icon="image-outline"
                    onPress={() => openPhoto(picker.pickImage)}
                />
                <Button label="Cancel" variant="secondary" onPress={closeRoute} />
            </MessageScreen>
        );
    }

    return (
        <CaptureLayout
            title="Take photo"
            hint="Fill the frame with the table"
            onClose={closeRoute}
            controls={
                <>
                    <ToolbarButton
                        icon="image-outline"
                        label="Photos"
                        color="onPhoto"
                        onPress={() => openPhoto(picker.pickImage)}
                        style={styles.sideButton}
                    />
                    <ShutterButton
                        disabled={status !== 'ready'}
                        onPress={() => openPhoto(takePhoto)}
                    />
                    <ToolbarButton
                        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
                        label="Torch"
                        role="switch"
                        aria-checked={isTorchOn}
                        color={isTorchOn ? 'accent' : 'onPhoto'}
                        onPress={() => setIsTorchOn(!isTorchOn)}
                        style={styles.sideButton}
                    />
                </>
            }
        >
            <Viewfinder isCapturing={isBusy}>
                {isFocused && (
                    <camera.Preview
                        ref={preview}
                        isTorchOn={isTorchOn}
                        onReady={() => setStatus('ready')}
                        onError={() => setStatus('unavailable')}
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </Viewfinder>
        </CaptureLayout>
    );
}

const styles = StyleSheet.create({
    sideButton: { width: 72 },
});
