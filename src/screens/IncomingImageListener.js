import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useDialogs } from '../components/DialogContext.js';
import { useErrorDialog } from '../components/useErrorDialog.js';
import { useServices } from '../state/ServicesContext.js';

/**
 * Opens Crop for an image that arrives from outside: a share from another app, or a picker result
 * that outlived Android killing the activity. Mount it once navigation is ready.
 */
export default function IncomingImageListener({ navigation }) {
    const { incomingShare, picker } = useServices();
    const { dismissOverlay } = useDialogs();
    const showError = useErrorDialog();

    function openCrop(sourceUri) {
        dismissOverlay();
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push('Crop', { sourceUri, isAddingPage: false }));
    }

    const openPendingImage = useEffectEvent(() => {
        picker.getPendingImage().then((uri) => uri && openCrop(uri), showError);
    });
    useEffect(() => openPendingImage(), []);

    return (
        <incomingShare.Listener
            onImage={openCrop}
            onUnsupported={() => showError({ code: 'UNREADABLE_IMAGE' })}
        />
    );
}
