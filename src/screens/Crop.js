import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button.js';
import CaptureLayout from '../components/capture/CaptureLayout.js';
import CropArea from '../components/capture/CropArea.js';
import Header from '../components/Header.js';
import MessageView from '../components/MessageView.js';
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

export default function Crop({ navigation, route }) {
    const { sourceUri, isAddingPage } = route.params;
    const { images, files } = useServices();
    const repository = useSheetRepository();
    const { chooseSource } = useScan();
    const showError = useErrorDialog();
    const { image, error } = useImportedImage(sourceUri);
    const [quarterTurnCount, setQuarterTurnCount] = useState(0);
    const [corners, setCorners] = useState(FULL_IMAGE_CORNERS);

    async function saveCrop() {
        const { cropBox, cropCorners } = getCrop(corners);
        const croppedImage = await images.transformImage(image, { quarterTurnCount, cropBox });
        const photo = { image: croppedImage, cropCorners };
        if (isAddingPage) {
            navigation.replace('PageProcessing', photo);
            return;
        }
        try {
            const sheet = await createProcessingSheet(repository, photo);
            const [tabsRoute] = navigation.getState().routes;
            const processingRoute = { name: 'Processing', params: { sheetId: sheet.id } };
            navigation.reset({ index: 1, routes: [tabsRoute, processingRoute] });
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
        navigation.goBack();
        chooseSource({ isAddingPage });
    }

    if (error) {
        return (
            <View style={styles.screen}>
                <Header title="Crop" />
                <MessageView icon="image-off-outline" {...describeError(error, NOT_ENOUGH_SPACE)}>
                    <Button label="Try another photo" onPress={chooseAnotherPhoto} />
                    <Button label="Cancel" variant="secondary" onPress={navigation.goBack} />
                </MessageView>
            </View>
        );
    }

    const toolProps = { color: 'onPhoto', disabled: !image || isSaving, style: styles.tool };
    return (
        <CaptureLayout
            title="Crop"
            hint="Drag the corners to the table’s edges"
            onClose={isSaving ? undefined : navigation.goBack}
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
    screen: { flex: 1 },
    tool: { width: 56 },
    readButton: { flex: 1 },
});
