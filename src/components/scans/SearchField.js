import { StyleSheet, TextInput, View } from 'react-native';
import {
    contentColumn,
    fonts,
    MAX_BAR_FONT_SCALE,
    MIN_TOUCH_SIZE,
    radius,
    spacing,
    useColors,
    useThemedStyles,
} from '../../styles/theme.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';

export default function SearchField({ value, onChange }) {
    const colors = useColors();
    const styles = useThemedStyles(createStyles);
    return (
        <View style={styles.container}>
            <View style={styles.field}>
                <Icon name="magnify" size={22} color="onHeaderMuted" />
                <TextInput
                    role="searchbox"
                    aria-label="Search by title"
                    placeholder="Search by title"
                    placeholderTextColor={colors.onHeaderMuted}
                    selectionColor={colors.accent}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    autoCapitalize="none"
                    autoCorrect={false}
                    returnKeyType="search"
                    value={value}
                    onChangeText={onChange}
                    style={styles.input}
                />
                {value !== '' && (
                    <IconButton
                        icon="close-circle"
                        iconSize={20}
                        label="Clear text"
                        color="onHeaderMuted"
                        onPress={() => onChange('')}
                    />
                )}
            </View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
        field: {
            flexDirection: 'row',
            alignItems: 'center',
            paddingLeft: spacing.md,
            borderRadius: radius.card,
            backgroundColor: colors.headerField,
        },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: MIN_TOUCH_SIZE,
            paddingHorizontal: spacing.sm,
            fontFamily: fonts.regular,
            fontSize: 16,
            color: colors.onHeader,
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
    });
