import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import Button from '../Button.js';
import Notice from '../Notice.js';

/** Copy and Share, under the `{ title, message }` of the last failure, if any. */
export default function ExportActions({ failure, isSharing, onCopy, onShare }) {
    return (
        <View style={styles.actions}>
            {failure && <Notice tone="error" title={failure.title} message={failure.message} />}
            <View style={styles.buttons}>
                <Button
                    label="Copy"
                    icon="content-copy"
                    variant="secondary"
                    accessibilityHint="Copies the table, ready to paste into a spreadsheet"
                    onPress={onCopy}
                    style={styles.copyButton}
                />
                <Button
                    label="Share"
                    icon="export-variant"
                    isBusy={isSharing}
                    onPress={onShare}
                    style={styles.shareButton}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: spacing.md, paddingTop: spacing.xs },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    copyButton: { flexGrow: 1 },
    shareButton: { flexGrow: 8 },
});
