import { useState } from 'react';
import { useSettings } from '../SettingsContext.js';

/**
 * Holds the choices of one export, starting from the settings and `title`. Only `storeNumbers` is
 * written back; if that write fails, the choice still applies and `onSaveError` is called.
 */
export function useExportOptions({ title, onSaveError }) {
    const { settings, updateSettings } = useSettings();
    const [options, setOptions] = useState({
        format: settings.exportFormat,
        delimiter: settings.delimiter,
        storeNumbers: settings.storeNumbers,
        ambiguousReading: 'text',
        name: title,
    });

    function updateOptions(changes) {
        setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
        if ('storeNumbers' in changes) {
            updateSettings({ storeNumbers: changes.storeNumbers }).catch(onSaveError);
        }
    }

    return { options, updateOptions };
}
