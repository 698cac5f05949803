import { formatCount } from '../../utilities/formatCount.js';
import Notice from '../Notice.js';
import ChoiceField from './ChoiceField.js';
import { DELIMITER_OPTIONS } from './exportOptions.js';

const MAX_EXAMPLE_LENGTH = 20;

function shortenExample(text) {
    return text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
}

/** The delimiter, and a warning when Excel would change `alteredValues` on opening the CSV. */
export default function CsvOptions({ options, alteredValues, onChange }) {
    return (
        <>
            {alteredValues.length > 0 && (
                <Notice
                    title={`Excel would change ${formatCount(alteredValues.length, 'value')}`}
                    message={`XLSX keeps ${shortenExample(alteredValues[0])} as it is.`}
                    action={{ label: 'Use XLSX', onPress: () => onChange({ format: 'xlsx' }) }}
                />
            )}
            <ChoiceField
                label="Delimiter"
                options={DELIMITER_OPTIONS}
                value={options.delimiter}
                onChange={(delimiter) => onChange({ delimiter })}
            />
        </>
    );
}
