import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, spacing } from '../../styles/theme.js';
import Header from '../Header.js';
import IconButton from '../IconButton.js';

/** The editor's band: Back, then `children` in the free space, then `actions`. */
export default function EditorHeader({ onBack, actions, children }) {
    return (
        <Header>
            <View style={styles.bar}>
                <IconButton
                    icon="chevron-left"
                    iconSize={28}
                    label="Back"
                    color="onHeader"
                    onPress={onBack}
                />
                <View style={styles.title}>{children}</View>
                {actions}
            </View>
        </Header>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: spacing.sm,
    },
    title: { flex: 1 },
});
