import { useEffect, useSyncExternalStore } from 'react';

const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '];
const TEXT_FIELD_SELECTOR = 'textarea, input:not([type=checkbox], [type=file])';

function subscribeToFocus(listener) {
    // Removing the focused field fires no focus event.
    const observer = new MutationObserver(listener);
    observer.observe(document.body, { childList: true, subtree: true });
    document.addEventListener('focusin', listener);
    document.addEventListener('focusout', listener);
    return () => {
        observer.disconnect();
        document.removeEventListener('focusin', listener);
        document.removeEventListener('focusout', listener);
    };
}

export function useIsTextFieldFocused() {
    return useSyncExternalStore(subscribeToFocus, () =>
        document.activeElement.matches(TEXT_FIELD_SELECTOR),
    );
}

/** On a phone, pressing a button leaves the focus in the text field. */
function preventBlur(event) {
    if (!event.target.matches(TEXT_FIELD_SELECTOR)) {
        event.preventDefault();
    }
}

/** Takes the space of an on-screen keyboard. Text is still typed on the computer's keyboard. */
export default function Keyboard() {
    useEffect(() => {
        document.addEventListener('mousedown', preventBlur, true);
        return () => document.removeEventListener('mousedown', preventBlur, true);
    }, []);

    return (
        <div className="keyboard" aria-hidden onClick={() => document.activeElement.blur()}>
            {KEY_ROWS.map((keys) => (
                <div key={keys}>
                    {[...keys].map((key) => (
                        <kbd key={key}>{key}</kbd>
                    ))}
                </div>
            ))}
        </div>
    );
}
