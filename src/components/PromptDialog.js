import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme.js';
import Button from './Button.js';
import Dialog from './Dialog.js';
import TextField from './TextField.js';

/** Asks for one line of text. Once it is changed, only Cancel discards it, with the result ''. */
export default function PromptDialog({
    title,
    label,
    initialValue,
    maxLength,
    confirmLabel,
    onChangeText,
    onResult,
}) {
    const [value, setValue] = useState(initialValue);

    function handleChangeText(text) {
        setValue(text);
        onChangeText(text);
    }

    function handleClose() {
        if (value === initialValue) onResult('');
        else Keyboard.dismiss();
    }

    return (
        <Dialog title={title} onClose={handleClose}>
            <TextField
                label={label}
                value={value}
                maxLength={maxLength}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
                onChangeText={handleChangeText}
                onSubmitEditing={() => onResult(value)}
            />
            <View style={styles.actions}>
                <Button
                    label="Cancel"
                    variant="secondary"
                    onPress={() => onResult('')}
                    style={styles.action}
                />
                <Button
                    label={confirmLabel}
                    onPress={() => onResult(value)}
                    style={styles.action}
                />
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    action: { flexGrow: 1, minWidth: '40%' },
});
