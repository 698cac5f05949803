import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
    contentColumn,
    fonts,
    MAX_BAR_FONT_SCALE,
    radius,
    spacing,
    textVariants,
    useColors,
} from '../styles/theme.js';
import Icon from './Icon.js';

const CANCEL_ACTION = { label: 'Cancel', icon: 'close' };

/**
 * Returns `showActionMenu({ title, message, actions })`, which opens the platform's action sheet.
 * An action is `{ label, icon, onPress, isDestructive?, isDisabled? }`; Cancel is appended.
 */
export function useActionMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const windowMetrics = useWindowDimensions();

    return useCallback(
        ({ title, message, actions }) => {
            const items = [...actions, CANCEL_ACTION];
            const findIndices = (property) =>
                items.flatMap((item, index) => (item[property] ? [index] : []));
            showActionSheetWithOptions(
                {
                    title,
                    message,
                    options: items.map((item) => item.label),
                    icons: items.map(renderIcon),
                    cancelButtonIndex: actions.length,
                    destructiveButtonIndex: findIndices('isDestructive'),
                    disabledButtonIndices: findIndices('isDisabled'),
                    ...getAndroidAppearance(colors, insets, windowMetrics),
                },
                (index) => items[index]?.onPress?.(),
            );
        },
        [showActionSheetWithOptions, colors, insets, windowMetrics],
    );
}

function renderIcon({ label, icon, isDestructive }) {
    return <Icon key={label} name={icon} color={isDestructive ? 'danger' : 'primary'} />;
}

/** iOS shows its native action sheet and ignores these options. */
function getAndroidAppearance(colors, insets, { height, fontScale }) {
    // The library's rows have a fixed height and no font scale limit, so the size is reduced.
    const fontSize = textVariants.body.fontSize * Math.min(1, MAX_BAR_FONT_SCALE / fontScale);
    return {
        destructiveColor: colors.danger,
        textStyle: { fontFamily: fonts.regular, fontSize, color: colors.text },
        titleTextStyle: { ...textVariants.heading, color: colors.text },
        messageTextStyle: { ...textVariants.detail, color: colors.textMuted },
        containerStyle: {
            ...contentColumn,
            maxHeight: height - insets.top - spacing.sm,
            paddingBottom: insets.bottom + spacing.sm,
            borderTopLeftRadius: radius.sheet,
            borderTopRightRadius: radius.sheet,
            backgroundColor: colors.surface,
        },
    };
}
