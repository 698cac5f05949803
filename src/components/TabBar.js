import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
    contentColumn,
    MAX_BAR_FONT_SCALE,
    radius,
    spacing,
    useThemedStyles,
} from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const TAB_ICONS = { Scans: 'table-large', Settings: 'cog-outline' };

export default function TabBar({ state, navigation }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
            <View role="tablist" style={styles.tabs}>
                {state.routes.map(({ key, name }, index) => {
                    const isSelected = index === state.index;
                    const color = isSelected ? 'primary' : 'textMuted';
                    return (
                        <Touchable
                            key={key}
                            role="tab"
                            aria-label={name}
                            aria-selected={isSelected}
                            onPress={() => navigation.navigate(name)}
                            style={styles.tab}
                        >
                            <View style={[styles.pill, isSelected && styles.selectedPill]}>
                                <Icon name={TAB_ICONS[name]} size={22} color={color} />
                            </View>
                            <AppText
                                variant="caption"
                                font={isSelected ? 'bold' : 'medium'}
                                color={color}
                                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            >
                                {name}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
        tabs: { ...contentColumn, flexDirection: 'row' },
        tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
        pill: {
            width: 60,
            height: 32,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.pill,
            backgroundColor: colors.surface,
        },
        selectedPill: { backgroundColor: colors.primaryTint },
    });
