import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radius, spacing, textVariants, useColors } from '../styles/theme.js';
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
    const { height } = useWindowDimensions();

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
                    ...getAndroidAppearance(colors, insets, height),
                },
                (index) => items[index]?.onPress?.(),
            );
        },
        [showActionSheetWithOptions, colors, insets, height],
    );
}

function renderIcon({ label, icon, isDestructive }) {
    return <Icon key={label} name={icon} color={isDestructive ? 'danger' : 'primary'} />;
}

/** iOS shows its native action sheet and ignores these options. */
function getAndroidAppearance(colors, insets, windowHeight) {
    return {
        destructiveColor: colors.danger,
        textStyle: { ...textVariants.body, color: colors.text },
        titleTextStyle: { ...textVariants.heading, color: colors.text },
        messageTextStyle: { ...textVariants.detail, color: colors.textMuted },
        containerStyle: {
            ...contentColumn,
            maxHeight: windowHeight - insets.top - spacing.sm,
            paddingBottom: insets.bottom + spacing.sm,
            borderTopLeftRadius: radius.sheet,
            borderTopRightRadius: radius.sheet,
            backgroundColor: colors.surface,
        },
    };
}
