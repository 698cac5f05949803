import { ScrollView, StyleSheet } from 'react-native';
import { contentColumn, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import IconTile from '../IconTile.js';
import { useAnnouncement } from '../useAnnouncement.js';

/** Laid out from the top, because the keyboard is open while it shows. */
export default function NoSearchResults({ query, onClear }) {
    useAnnouncement('No scans found');
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <IconTile name="magnify" size={72} isRound />
            <AppText role="heading" variant="title" style={styles.centredText}>
                No scans found
            </AppText>
            <AppText color="textMuted" numberOfLines={3} style={styles.centredText}>
                No title contains “{query.trim()}”.
            </AppText>
            <Button label="Clear search" variant="secondary" isCompact onPress={onClear} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { ...contentColumn, alignItems: 'center', gap: spacing.md, padding: spacing.xxl },
    centredText: { textAlign: 'center' },
});
