import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceDialog from './ChoiceDialog.js';
import OptionSheet from './OptionSheet.js';
import PromptDialog from './PromptDialog.js';
import Toast from './Toast.js';

const DialogContext = createContext(null);

/** Renders one dialog or sheet above the navigator. A new one dismisses the one that is open. */
export function DialogProvider({ children }) {
    const [overlay, setOverlay] = useState(null);
    const [toast, setToast] = useState(null);
    const lastKey = useRef(0);
    const resolveOverlay = useRef(null);
    const hideToast = useCallback(() => setToast(null), []);

    const closeOverlay = useCallback((result) => {
        setOverlay(null);
        resolveOverlay.current?.(result);
    }, []);

    const dialogs = useMemo(() => {
        /** Mounts `Component`; resolves with the value it passes to `onResult`, or with null. */
        function showOverlay(Component, props) {
            closeOverlay(null);
            setOverlay({ key: ++lastKey.current, Component, props });
            return new Promise((resolve) => {
                resolveOverlay.current = resolve;
            });
        }
        return {
            showOverlay,
            dismissOverlay: () => closeOverlay(null),
            showDialog: (props) => showOverlay(ChoiceDialog, props),
            showPrompt: (props) => showOverlay(PromptDialog, props),
            showOptions: (props) => showOverlay(OptionSheet, props),
            showToast: (message) => setToast({ key: ++lastKey.current, message }),
        };
    }, [closeOverlay]);

    return (
        <DialogContext value={dialogs}>
            {/* Not collapsable: toggling aria-hidden would otherwise reparent the native screens. */}
            <View collapsable={false} aria-hidden={overlay !== null} style={styles.content}>
                {children}
            </View>
            {overlay && (
                <overlay.Component key={overlay.key} {...overlay.props} onResult={closeOverlay} />
            )}
            {toast && <Toast key={toast.key} message={toast.message} onTimeout={hideToast} />}
        </DialogContext>
    );
}

export const useDialogs = () => useContext(DialogContext);

const styles = StyleSheet.create({
    content: { flex: 1 },
});
