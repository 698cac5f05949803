import { StyleSheet } from 'react-native';
import Notice from '../Notice.js';
import SwitchRow from '../SwitchRow.js';
import { formatExamples } from './formatExamples.js';

/** The height of the delimiter field, so that changing the format does not move the sheet. */
const SWITCH_ROW_HEIGHT = 76;

/** The number switch, and a notice when `ambiguousNumbers` would be missing from a sum. */
export default function XlsxOptions({ storeNumbers, ambiguousNumbers, onStoreNumbersChange }) {
    return (
        <>
            <SwitchRow
                label="Store numbers as numbers"
                description="Lets you add them up. Codes such as 00742 stay as text."
                value={storeNumbers}
                onChange={onStoreNumbersChange}
                style={styles.switchRow}
            />
            {ambiguousNumbers.length > 0 && (
                <Notice
                    title={`${formatExamples(ambiguousNumbers)} will stay as text`}
                    message="The separator could mean thousands or decimals, so a sum leaves such values out."
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    switchRow: { minHeight: SWITCH_ROW_HEIGHT },
});
