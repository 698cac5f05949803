import { StyleSheet, View } from 'react-native';
import { radius, spacing, useThemedStyles } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import { useAnnouncement } from '../useAnnouncement.js';

const EXPLANATION =
    'Gridlift needs the camera to photograph a table. The photo stays on your phone.';

export default function CameraDeniedPanel({ onOpenSettings }) {
    const styles = useThemedStyles(createStyles);
    useAnnouncement(EXPLANATION);
    return (
        <View style={styles.panel}>
            <AppText>{EXPLANATION}</AppText>
            <Button label="Open Settings" variant="secondary" isCompact onPress={onOpenSettings} />
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        panel: {
            gap: spacing.md,
            padding: spacing.md + 2,
            borderRadius: radius.card,
            backgroundColor: colors.background,
        },
    });
