import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../../styles/theme.js';
import { formatCount } from '../../utilities/formatCount.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import ChoiceField from './ChoiceField.js';
import { DELIMITER_OPTIONS } from './exportOptions.js';

const MAX_EXAMPLE_LENGTH = 20;

function shortenExample(text) {
    return text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
}

/** The delimiter, and a warning when Excel would change `alteredValues` on opening the CSV. */
export default function CsvOptions({ options, alteredValues, onChange }) {
    const styles = useThemedStyles(createStyles);
    return (
        <>
            {alteredValues.length > 0 && (
                <Notice
                    title={`Excel would change ${formatCount(alteredValues.length, 'value')}`}
                    message={`XLSX keeps ${shortenExample(alteredValues[0])} as it is.`}
                >
                    <Button
                        label="Use XLSX"
                        variant="secondary"
                        isCompact
                        onPress={() => onChange({ format: 'xlsx' })}
                        style={styles.noticeButton}
                    />
                </Notice>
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

const createStyles = (colors) =>
    StyleSheet.create({
        noticeButton: { backgroundColor: colors.surface },
    });
