import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, contentColumn, radius, spacing } from '../../styles/theme.js';
import Button from '../Button.js';
import SheetRow from './SheetRow.js';

const FLOATING_BUTTON_HEIGHT = 58;

/** The list of sheets under the floating New scan button. */
export default function SheetList({ sheets, threshold, actions, onNewScan }) {
    return (
        <View style={styles.container}>
            <Animated.FlatList
                data={sheets}
                keyExtractor={(sheet) => sheet.id}
                renderItem={({ item: sheet }) => (
                    <View style={styles.row}>
                        <SheetRow
                            sheet={sheet}
                            flaggedCount={sheet.flaggedCounts[threshold]}
                            actions={actions}
                        />
                    </View>
                )}
                itemLayoutAnimation={LinearTransition.duration(ANIMATION_DURATION_MS)}
                windowSize={7}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
            <Button
                label="New scan"
                icon="plus"
                onPress={onNewScan}
                style={styles.floatingButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { ...contentColumn, flex: 1 },
    content: {
        padding: spacing.lg,
        paddingBottom: FLOATING_BUTTON_HEIGHT + spacing.xxl,
    },
    row: { paddingBottom: spacing.sm + 2 },
    floatingButton: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.lg,
        minHeight: FLOATING_BUTTON_HEIGHT,
        paddingLeft: spacing.lg + spacing.xs,
        paddingRight: spacing.xl,
        borderRadius: radius.pill,
        boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
    },
});
