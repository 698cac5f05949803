import { StyleSheet } from 'react-native';
import SwitchRow from '../SwitchRow.js';
import ChoiceField from './ChoiceField.js';

/** The height of the delimiter field, so that changing the format does not move the sheet. */
const SWITCH_ROW_HEIGHT = 76;

const READING_OPTIONS = [
    { value: 'text', label: 'Text' },
    { value: 'thousands', label: 'Thousands' },
    { value: 'decimals', label: 'Decimals' },
];
const READING_HINTS = {
    text: 'Text is left out when you add up.',
    thousands: 'The comma or point marks thousands.',
    decimals: 'The comma or point marks decimals.',
};

function getReadingLabel([example, ...others]) {
    return others.length === 0
        ? `Store ${example} as`
        : `Store ${example} and ${others.length} more as`;
}

/** The number switch, and the choice of reading for `ambiguousNumbers` such as "1,234". */
export default function XlsxOptions({ options, ambiguousNumbers, onChange }) {
    return (
        <>
            <SwitchRow
                label="Store numbers as numbers"
                description="Lets you add them up. Codes such as 00742 stay as text."
                value={options.storeNumbers}
                onChange={(storeNumbers) => onChange({ storeNumbers })}
                style={styles.switchRow}
            />
            {ambiguousNumbers.length > 0 && (
                <ChoiceField
                    label={getReadingLabel(ambiguousNumbers)}
                    hint={READING_HINTS[options.ambiguousReading]}
                    options={READING_OPTIONS}
                    value={options.ambiguousReading}
                    onChange={(ambiguousReading) => onChange({ ambiguousReading })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    switchRow: { minHeight: SWITCH_ROW_HEIGHT },
});
