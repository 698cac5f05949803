import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CELL_LENGTH } from '../../sheet/limits.js';
import { BUTTON_HEIGHT, fonts, radius, spacing, useThemedStyles } from '../../styles/theme.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import TextField from '../TextField.js';

const MAX_FIELD_HEIGHT = 96;
const CONFIRM_BUTTON = { label: 'Confirm', icon: 'check' };
/** A check icon would read as entering the check mark that is suggested beside it. */
const LEAVE_EMPTY_BUTTON = { label: 'Leave empty', icon: 'arrow-right' };

/**
 * The cell's text field with Clear and Confirm; `children` lie between the field and the buttons.
 * With `isCompact` the buttons share the field's line. The field takes the focus whenever
 * `address` changes, and stays mounted meanwhile so that the keyboard stays open.
 */
export default function CellForm({
    address,
    text,
    isUnread,
    isMultiline,
    isCompact,
    onChangeText,
    onConfirm,
    onSubmit,
    children,
}) {
    const styles = useThemedStyles(createStyles);
    const inputRef = useRef(null);
    useEffect(() => {
        inputRef.current.focus();
    }, [address, isMultiline]);

    const clearText = () => onChangeText('');
    const confirmText = () => onConfirm();
    const unreadPlaceholder = isCompact ? 'Type it in' : 'Type what you see';
    const confirmAppearance = isUnread && text === '' ? LEAVE_EMPTY_BUTTON : CONFIRM_BUTTON;
    return (
        <>
            <View style={styles.line}>
                <View style={styles.field}>
                    <TextField
                        ref={inputRef}
                        label="Cell text"
                        isLabelHidden
                        value={text}
                        placeholder={isUnread ? unreadPlaceholder : 'Empty cell'}
                        maxLength={MAX_CELL_LENGTH}
                        multiline={isMultiline}
                        // On mount, Android runs focus() before the view is attached, and shows no
                        // keyboard for it.
                        autoFocus
                        autoCapitalize="none"
                        autoComplete="off"
                        autoCorrect={false}
                        spellCheck={false}
                        smartInsertDelete={false}
                        disableFullscreenUI
                        enterKeyHint="done"
                        submitBehavior="submit"
                        onChangeText={onChangeText}
                        onSubmitEditing={() => onSubmit()}
                        inputStyle={[styles.input, isMultiline && styles.multilineInput]}
                    />
                </View>
                {isCompact && (
                    <>
                        <IconButton
                            icon="backspace-outline"
                            label="Clear"
                            color="primary"
                            onPress={clearText}
                            style={styles.clearIcon}
                        />
                        <IconButton
                            {...confirmAppearance}
                            color="onPrimary"
                            onPress={confirmText}
                            style={styles.confirmIcon}
                        />
                    </>
                )}
            </View>
            {children}
            {!isCompact && (
                <View style={styles.line}>
                    <Button
                        label="Clear"
                        variant="secondary"
                        onPress={clearText}
                        style={styles.clearButton}
                    />
                    <Button
                        {...confirmAppearance}
                        onPress={confirmText}
                        style={styles.confirmButton}
                    />
                </View>
            )}
        </>
    );
}

const iconButton = { height: BUTTON_HEIGHT - 2, borderRadius: radius.card };

const createStyles = (colors) =>
    StyleSheet.create({
        line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
        field: { flex: 1 },
        input: { fontFamily: fonts.mono, fontSize: 21 },
        multilineInput: { maxHeight: MAX_FIELD_HEIGHT, fontSize: 16 },
        clearButton: { flexGrow: 1 },
        confirmButton: { flexGrow: 3 },
        clearIcon: { ...iconButton, backgroundColor: colors.primaryTint },
        confirmIcon: { ...iconButton, width: 56, backgroundColor: colors.primary },
    });
