import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceDialog from './ChoiceDialog.js';
import OptionSheet from './OptionSheet.js';
import PromptDialog from './PromptDialog.js';

const DialogContext = createContext(null);

/** Renders one dialog or sheet above the navigator. A new one dismisses the one that is open. */
export function DialogProvider({ children }) {
    const [overlay, setOverlay] = useState(null);
    const lastKey = useRef(0);
    const closeLastOverlay = useRef(null);

    const dialogs = useMemo(() => {
        const dismissOverlay = () => closeLastOverlay.current?.(null);

        /** Mounts `Component`; resolves with the value it passes to `onResult`, or with null. */
        function showOverlay(Component, props) {
            dismissOverlay();
            const key = ++lastKey.current;
            return new Promise((resolve) => {
                function onResult(result) {
                    // A late result must not close the overlay that has replaced this one.
                    if (key === lastKey.current) setOverlay(null);
                    resolve(result);
                }
                closeLastOverlay.current = onResult;
                setOverlay(<Component key={key} {...props} onResult={onResult} />);
            });
        }

        return {
            showOverlay,
            dismissOverlay,
            showDialog: (props) => showOverlay(ChoiceDialog, props),
            showPrompt: (props) => showOverlay(PromptDialog, props),
            showOptions: (props) => showOverlay(OptionSheet, props),
        };
    }, []);

    return (
        <DialogContext value={dialogs}>
            {/* Not collapsable: toggling aria-hidden would otherwise reparent the native screens. */}
            <View collapsable={false} aria-hidden={overlay !== null} style={styles.content}>
                {children}
            </View>
            {overlay}
        </DialogContext>
    );
}

export const useDialogs = () => useContext(DialogContext);

const styles = StyleSheet.create({
    content: { flex: 1 },
});
