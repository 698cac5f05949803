import { useDialogs } from '../DialogContext.js';
import SettingsRow from './SettingsRow.js';

/** A row that shows the selected option's label and opens the list of `options`. */
export default function OptionRow({ label, options, value, onChange }) {
    const { showOptions } = useDialogs();

    async function handlePress() {
        const selectedValue = await showOptions({ title: label, options, selectedValue: value });
        if (selectedValue !== null) onChange(selectedValue);
    }

    const selectedOption = options.find((option) => option.value === value);
    return (
        <SettingsRow label={label} value={selectedOption?.label ?? value} onPress={handlePress} />
    );
}
