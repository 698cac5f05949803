import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import EditorHeader from '../components/editor/EditorHeader.js';
import MessageView from '../components/MessageView.js';
import { EditorContext } from '../state/editor/EditorContext.js';
import { useEditorSession } from '../state/editor/useEditorSession.js';
import { useSheet } from '../state/LibraryContext.js';
import { MAX_BAR_FONT_SCALE, useColors } from '../styles/theme.js';
import SheetEditor from './editor/SheetEditor.js';
import { useRouteActions } from './useRouteActions.js';

function EditorSession({ sheetId, notices, onBack }) {
    const colors = useColors();
    const sheet = useSheet(sheetId);
    const { store, loadError, retryLoad } = useEditorSession(sheetId);

    if (store && sheet) {
        return (
            <EditorContext value={store}>
                <SheetEditor sheet={sheet} initialNotices={notices} onBack={onBack} />
            </EditorContext>
        );
    }
    return (
        <>
            <EditorHeader onBack={onBack}>
                <AppText
                    variant="heading"
                    color="onHeader"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {sheet?.title}
                </AppText>
            </EditorHeader>
            {loadError ? (
                <MessageView
                    icon="table-alert"
                    title="Couldn’t open this scan"
                    message="Nothing has been changed or deleted. Try again, or restart your phone."
                >
                    <Button label="Try again" onPress={retryLoad} />
                    <Button label="Back to Scans" variant="secondary" onPress={onBack} />
                </MessageView>
            ) : (
                <ActivityIndicator
                    aria-label="Opening scan"
                    size="large"
                    color={colors.primary}
                    style={styles.fill}
                />
            )}
        </>
    );
}

/** Route params: `sheetId`, and for a new scan `notices`, sentences that are shown as a banner. */
export default function Editor({ route }) {
    const colors = useColors();
    const { closeRoute } = useRouteActions();
    const { sheetId, notices } = route.params;
    return (
        <View style={[styles.fill, { backgroundColor: colors.surface }]}>
            <EditorSession key={sheetId} sheetId={sheetId} notices={notices} onBack={closeRoute} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
