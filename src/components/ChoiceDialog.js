import Button from './Button.js';
import Dialog from './Dialog.js';

const DEFAULT_ACTIONS = [{ id: 'ok', label: 'OK' }];

/** One button per action. The first is filled unless it names its own `variant`. */
export default function ChoiceDialog({ title, message, actions = DEFAULT_ACTIONS, onResult }) {
    return (
        <Dialog title={title} message={message} onClose={() => onResult(null)}>
            {actions.map(({ id, label, variant }, index) => (
                <Button
                    key={id}
                    label={label}
                    variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
                    onPress={() => onResult(id)}
                />
            ))}
        </Dialog>
    );
}
