import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button.js';
import CaptureLayout from '../components/capture/CaptureLayout.js';
import CropArea from '../components/capture/CropArea.js';
import MessageScreen from '../components/MessageScreen.js';
import ToolbarButton from '../components/ToolbarButton.js';
import { useBackButton } from '../components/useBackButton.js';
import { useErrorDialog } from '../components/useErrorDialog.js';
import { useSheetRepository } from '../state/LibraryContext.js';
import { discardCachedImage } from '../state/scan/discardCachedImage.js';
import { useScan } from '../state/scan/ScanContext.js';
import { createProcessingSheet } from '../state/scan/sheetScan.js';
import { useImportedImage } from '../state/scan/useImportedImage.js';
import { useServices } from '../state/ServicesContext.js';
import { useSingleFlight } from '../state/useSingleFlight.js';
import {
    FULL_IMAGE_CORNERS,
    getCrop,
    moveCorner,
    rotateCorners,
} from '../utilities/cropGeometry.js';
import { describeError, NOT_ENOUGH_SPACE } from '../utilities/describeError.js';
import { useRouteActions } from './useRouteActions.js';

export default function Crop({ navigation, route }) {
    const { sourceUri, isAddingPage } = route.params;
    const { images, files } = useServices();
    const repository = useSheetRepository();
    const { chooseSource } = useScan();
    const { closeRoute, replaceRoute } = useRouteActions();
    const showError = useErrorDialog();
    const { image, error } = useImportedImage(sourceUri);
    const [quarterTurnCount, setQuarterTurnCount] = useState(0);
    const [corners, setCorners] = useState(FULL_IMAGE_CORNERS);

    /** Leaves only Scans beneath Processing. A share that arrived while saving stays above it. */
    function openProcessing(sheetId) {
        const [tabsRoute, ...pushedRoutes] = navigation.getState().routes;
        const cropIndex = pushedRoutes.findIndex(({ key }) => key === route.key);
        const routes = [
            { ...tabsRoute, params: { screen: 'Scans' } },
            { name: 'Processing', params: { sheetId } },
            ...pushedRoutes.slice(cropIndex + 1),
        ];
        navigation.reset({ index: routes.length - 1, routes });
    }

    async function saveCrop() {
        const { cropBox, cropCorners } = getCrop(corners);
        const croppedImage = await images.transformImage(image, { quarterTurnCount, cropBox });
        const photo = { image: croppedImage, cropCorners };
        if (isAddingPage) {
            replaceRoute('PageProcessing', photo);
            return;
        }
        try {
            const sheet = await createProcessingSheet(repository, photo);
            openProcessing(sheet.id);
        } finally {
            await discardCachedImage(files, croppedImage.uri);
        }
    }

    // Every step of saving is a write, and the file system has no error code for a full disk.
    const [readTable, isSaving] = useSingleFlight(() =>
        saveCrop().catch((saveError) => {
            showError(saveError, NOT_ENOUGH_SPACE);
        }),
    );
    // Leaving mid-save would create a sheet that no screen goes on to read.
    useBackButton(() => {}, isSaving);

    function rotateImage() {
        setQuarterTurnCount((quarterTurnCount + 1) % 4);
        setCorners(rotateCorners(corners, 1));
    }

    function resetCrop() {
        setQuarterTurnCount(0);
        setCorners(FULL_IMAGE_CORNERS);
    }

    function chooseAnotherPhoto() {
        closeRoute();
        chooseSource({ isAddingPage });
    }

    if (error) {
        return (
            <MessageScreen
                headerTitle="Crop"
                icon="image-off-outline"
                {...describeError(error, NOT_ENOUGH_SPACE)}
            >
                <Button label="Try another photo" onPress={chooseAnotherPhoto} />
                <Button label="Cancel" variant="secondary" onPress={closeRoute} />
            </MessageScreen>
        );
    }

    const toolProps = { color: 'onPhoto', disabled: !image || isSaving, style: styles.tool };
    return (
        <CaptureLayout
            title="Crop"
            hint="Drag the corners to the table’s edges"
            onClose={isSaving ? undefined : closeRoute}
            controls={
                <>
                    <ToolbarButton
                        icon="rotate-right"
                        label="Rotate"
                        onPress={rotateImage}
                        {...toolProps}
                    />
                    <ToolbarButton
                        icon="fit-to-screen-outline"
                        label="Reset"
                        onPress={resetCrop}
                        {...toolProps}
                    />
                    <Button
                        label="Read table"
                        variant="accent"
                        disabled={!image}
                        isBusy={isSaving}
                        onPress={readTable}
                        style={styles.readButton}
                    />
                </>
            }
        >
            <CropArea
                image={image}
                quarterTurnCount={quarterTurnCount}
                corners={corners}
                onMoveCorner={(index, point) =>
                    setCorners((current) => moveCorner(current, index, point))
                }
            />
        </CaptureLayout>
    );
}

const styles = StyleSheet.create({
    tool: { width: 56 },
    readButton: { flex: 1 },
});
