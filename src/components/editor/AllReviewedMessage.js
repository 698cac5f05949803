import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import IconTile from '../IconTile.js';
import { useAnnouncement } from '../useAnnouncement.js';

const TITLE = 'All reviewed';

/** The content of the cell editor's sheet after the last flagged cell. */
export default function AllReviewedMessage({ onExport, onClose }) {
    useAnnouncement(TITLE);
    return (
        <>
            <View style={styles.summary}>
                <IconTile name="check-all" size={56} />
                <View style={styles.text}>
                    <AppText role="heading" variant="title">
                        {TITLE}
                    </AppText>
                    <AppText color="textMuted">Your table is ready to export.</AppText>
                </View>
            </View>
            <View style={styles.buttons}>
                <Button label="Done" variant="secondary" onPress={onClose} style={styles.done} />
                <Button
                    label="Export"
                    icon="export-variant"
                    onPress={onExport}
                    style={styles.export}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingTop: spacing.lg,
        paddingBottom: spacing.sm,
    },
    text: { flex: 1 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    done: { flexGrow: 1 },
    export: { flexGrow: 3 },
});
