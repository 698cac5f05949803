import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import ProcessingView from '../components/capture/ProcessingView.js';
import { useBackButton } from '../components/useBackButton.js';
import { useErrorDialog } from '../components/useErrorDialog.js';
import { discardCachedImage } from '../state/scan/discardCachedImage.js';
import { readPage } from '../state/scan/readPage.js';
import { useScan } from '../state/scan/ScanContext.js';
import { usePageReading } from '../state/scan/usePageReading.js';
import { useServices } from '../state/ServicesContext.js';
import { useSettings } from '../state/SettingsContext.js';

/** Reads a further page and passes it to the editor beneath. It writes nothing to the sheet. */
export default function PageProcessing({ navigation, route }) {
    const { image, cropCorners } = route.params;
    const services = useServices();
    const { settings } = useSettings();
    const { chooseSource, deliverPage } = useScan();
    const showError = useErrorDialog();
    const isFocused = useIsFocused();
    const delivery = useRef(Promise.resolve());

    const reading = usePageReading((signal) =>
        readPage(services, { image, cropCorners, language: settings.language, signal }),
    );
    const { page } = reading;

    function returnToEditor() {
        reading.abort();
        navigation.popTo('Editor', undefined, { merge: true });
    }

    const finishPage = useEffectEvent(() => {
        returnToEditor();
        delivery.current = deliverPage(page).catch(showError);
    });
    useEffect(() => {
        if (page && isFocused) finishPage();
    }, [page, isFocused]);

    // The editor may ask the user a question before it copies the image.
    const discardImages = useEffectEvent(async () => {
        reading.abort();
        await delivery.current;
        await discardCachedImage(services.files, image.uri);
        if (page) await discardCachedImage(services.files, page.image.uri);
    });
    useEffect(
        () => () => {
            discardImages();
        },
        [],
    );

    useBackButton(returnToEditor, isFocused);

    return (
        <ProcessingView
            title="Add page"
            image={image}
            reading={reading}
            onCancel={returnToEditor}
            onRetake={() => {
                returnToEditor();
                chooseSource({ isAddingPage: true });
            }}
        />
    );
}
