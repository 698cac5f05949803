import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_TITLE_LENGTH } from '../../sheet/limits.js';
import TextField from '../TextField.js';
import ChoiceField from './ChoiceField.js';
import CsvOptions from './CsvOptions.js';
import { FORMAT_OPTIONS } from './exportOptions.js';
import XlsxOptions from './XlsxOptions.js';

function FormatFields({ options, alteredValues, ambiguousNumbers, onChange }) {
    return (
        <>
            <ChoiceField
                label="Format"
                options={FORMAT_OPTIONS}
                value={options.format}
                onChange={(format) => onChange({ format })}
            />
            {options.format === 'csv' ? (
                <CsvOptions options={options} alteredValues={alteredValues} onChange={onChange} />
            ) : (
                <XlsxOptions
                    options={options}
                    ambiguousNumbers={ambiguousNumbers}
                    onChange={onChange}
                />
            )}
        </>
    );
}

/** The fields of the Export sheet. `onChange` receives the changed keys of `options`. */
export default function ExportForm({ options, defaultName, onChange, ...formatFieldProps }) {
    const [isNameFocused, setIsNameFocused] = useState(false);
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    // Above a keyboard, the format fields would push the file name out of view.
    const isTypingName = isNameFocused && isKeyboardVisible;
    return (
        <>
            {!isTypingName && (
                <FormatFields options={options} onChange={onChange} {...formatFieldProps} />
            )}
            <TextField
                label="File name"
                value={options.name}
                placeholder={defaultName}
                suffix={`.${options.format}`}
                maxLength={MAX_TITLE_LENGTH}
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={(name) => onChange({ name })}
                onFocus={() => setIsNameFocused(true)}
                onBlur={() => setIsNameFocused(false)}
            />
        </>
    );
}
