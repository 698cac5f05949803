import { ScrollView, StyleSheet } from 'react-native';
import { spacing, useThemedStyles } from '../../styles/theme.js';
import { describeError } from '../../utilities/describeError.js';
import AppText from '../AppText.js';
import Notice from '../Notice.js';
import { useAnnouncement } from '../useAnnouncement.js';

/** Describes a failed save. A full disk gets its own message, since saving retries by itself. */
function describeSaveError(error) {
    const { title, message } = describeError(error);
    const retryMessage =
        'Your latest edits aren’t saved yet. Free up some space and they will save by themselves.';
    return { title, message: error.code === 'WRITE_FAILED' ? retryMessage : message };
}

/**
 * The banners above the grid: a failed save, the last page's `notices` and a title suggestion.
 * With `isCompact`, while the cell editor needs the space, only a failed save shows, in one line.
 */
export default function EditorNotices({
    saveError,
    notices,
    titleSuggestion,
    isCompact,
    onDismissNotices,
}) {
    const styles = useThemedStyles(createStyles);
    const saveFailure = saveError && describeSaveError(saveError);
    const noticeText = notices.join(' ');
    useAnnouncement(saveFailure?.title);
    useAnnouncement(noticeText);

    if (isCompact && saveFailure) {
        return (
            <AppText variant="detail" font="bold" color="danger" style={styles.strip}>
                {saveFailure.title}. Edits aren’t saved yet.
            </AppText>
        );
    }
    if (isCompact || (!saveFailure && !noticeText && !titleSuggestion)) return null;
    return (
        <ScrollView
            alwaysBounceVertical={false}
            style={styles.banners}
            contentContainerStyle={styles.content}
        >
            {saveFailure && <Notice tone="error" {...saveFailure} />}
            {noticeText !== '' && <Notice message={noticeText} onDismiss={onDismissNotices} />}
            {titleSuggestion && (
                <Notice
                    icon="format-title"
                    message="Row 1 looks like a title."
                    action={{ label: 'Use it as the scan’s name', onPress: titleSuggestion.accept }}
                    onDismiss={titleSuggestion.dismiss}
                />
            )}
        </ScrollView>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        banners: {
            flexGrow: 0,
            maxHeight: '30%',
            borderBottomWidth: 1,
            borderBottomColor: colors.border,
            backgroundColor: colors.surface,
        },
        strip: {
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.xs,
            backgroundColor: colors.dangerTint,
        },
        content: { gap: spacing.sm, padding: spacing.sm },
    });
