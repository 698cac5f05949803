import { useCallback, useEffect, useState } from 'react';
import { createSettingsRepository } from '../storage/settingsRepository.js';
import { createSheetRepository } from '../storage/sheetRepository.js';

async function openRepositories({ keyValueStore, files, system }) {
    const { createId, usesDecimalComma } = system;
    const settingsRepository = createSettingsRepository({ keyValueStore, usesDecimalComma });
    const sheetRepository = createSheetRepository({ keyValueStore, files, createId });
    await settingsRepository.loadSettings();
    const { keepImages } = settingsRepository.getSettings();
    await sheetRepository.loadLibrary({ keepImages });
    // Every launch repeats this call, so a failure must not keep the library closed.
    await files.excludeImagesFromBackup().catch(() => {});
    return { settingsRepository, sheetRepository };
}

/** Loads the settings and the library. `status` is 'loading', 'ready' or 'failed'. */
export function useLaunch(services) {
    const [state, setState] = useState({ status: 'loading' });

    const loadState = useCallback(() => {
        openRepositories(services).then(
            (repositories) => setState({ status: 'ready', ...repositories }),
            (error) => setState({ status: 'failed', error }),
        );
    }, [services]);

    useEffect(loadState, [loadState]);

    function retry() {
        setState({ status: 'loading' });
        loadState();
    }

    return { ...state, retry };
}
