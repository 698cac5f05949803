import { createContext, useContext, useMemo, useRef, useState } from 'react';
import Toast from './Toast.js';

const ToastContext = createContext(null);

/** Renders one toast above `children`. Each route has its own, so a toast stays on its screen. */
export function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);
    const lastKey = useRef(0);
    const actions = useMemo(
        () => ({
            showToast: (message) => setToast({ key: ++lastKey.current, message }),
            hideToast: () => setToast(null),
        }),
        [],
    );

    return (
        <ToastContext value={actions}>
            {children}
            {toast && (
                <Toast key={toast.key} message={toast.message} onTimeout={actions.hideToast} />
            )}
        </ToastContext>
    );
}

export const useToast = () => useContext(ToastContext);
