import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
    contentColumn,
    MAX_BAR_FONT_SCALE,
    spacing,
    STRIPE_HEIGHT,
    useThemedStyles,
} from '../styles/theme.js';
import AppText from './AppText.js';

/** The band over the mint stripe. `children` are laid out below `title`, or alone without one. */
export default function Header({ title, isLarge = false, children }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.band, { paddingTop: insets.top }]}>
            {title && (
                <AppText
                    role="heading"
                    variant={isLarge ? 'display' : 'heading'}
                    color="onHeader"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={isLarge ? styles.largeTitle : styles.title}
                >
                    {title}
                </AppText>
            )}
            {children}
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        band: {
            backgroundColor: colors.header,
            borderBottomWidth: STRIPE_HEIGHT,
            borderBottomColor: colors.accent,
        },
        title: { padding: spacing.lg, textAlign: 'center' },
        largeTitle: {
            ...contentColumn,
            paddingHorizontal: spacing.lg + spacing.xs,
            paddingTop: spacing.sm,
            paddingBottom: spacing.md,
        },
    });
