import { StyleSheet, View } from 'react-native';
import { spacing, useThemedStyles } from '../styles/theme.js';
import ActionLayout from './ActionLayout.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';
import { useAnnouncement } from './useAnnouncement.js';

/** A full-size empty or error state. `children` are its buttons, fixed at the bottom. */
export default function MessageView({ icon = 'alert-circle-outline', title, message, children }) {
    const styles = useThemedStyles(createStyles);
    useAnnouncement(title);
    return (
        <View style={styles.view}>
            <ActionLayout actions={children}>
                <IconTile name={icon} size={108} isRound />
                <AppText role="heading" variant="headline" style={styles.title}>
                    {title}
                </AppText>
                <AppText color="textMuted" style={styles.centredText}>
                    {message}
                </AppText>
            </ActionLayout>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        view: { flex: 1, backgroundColor: colors.background },
        title: { marginTop: spacing.md, textAlign: 'center' },
        centredText: { textAlign: 'center' },
    });
