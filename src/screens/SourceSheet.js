import { useState } from 'react';
import BottomSheet from '../components/BottomSheet.js';
import CameraDeniedPanel from '../components/capture/CameraDeniedPanel.js';
import SourceOption from '../components/capture/SourceOption.js';
import Notice from '../components/Notice.js';
import { useCameraPermission } from '../state/scan/useCameraPermission.js';
import { useServices } from '../state/ServicesContext.js';
import { useSingleFlight } from '../state/useSingleFlight.js';

/** `onResult` receives `{ isCamera: true }`, `{ uri }` of a picked photo, or null. */
export default function SourceSheet({ isAddingPage, onResult }) {
    const { picker, system } = useServices();
    const { isDenied, ensurePermission } = useCameraPermission();
    const [errorMessage, setErrorMessage] = useState(null);

    const [runAction] = useSingleFlight(async (action, failureMessage) => {
        setErrorMessage(null);
        await action().catch(() => setErrorMessage(failureMessage));
    });

    async function selectCamera() {
        if (await ensurePermission()) onResult({ isCamera: true });
    }

    async function pickPhoto() {
        const uri = await picker.pickImage();
        if (uri) onResult({ uri });
    }

    return (
        <BottomSheet title={isAddingPage ? 'Add page' : 'New scan'} onClose={() => onResult(null)}>
            {errorMessage && <Notice tone="error" message={errorMessage} />}
            <SourceOption
                icon="camera-outline"
                label="Take photo"
                detail={isDenied ? 'Camera access is off' : 'Point the camera at a table'}
                onPress={() => runAction(selectCamera, 'The camera couldn’t be opened. Try again.')}
            />
            {isDenied && (
                <CameraDeniedPanel
                    onOpenSettings={() =>
                        runAction(system.openSettings, 'Allow the camera in your phone’s settings.')
                    }
                />
            )}
            <SourceOption
                icon="image-outline"
                label="Choose photo"
                detail="Use one from your phone"
                onPress={() => runAction(pickPhoto, 'That photo couldn’t be opened. Try another.')}
            />
        </BottomSheet>
    );
}
