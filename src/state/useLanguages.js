import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext.js';

/** Returns the recogniser's `{ code, name }` list, sorted by name, and any error in loading it. */
export function useLanguages() {
    const { recogniser } = useServices();
    const [state, setState] = useState({ languages: [], error: null });

    useEffect(() => {
        recogniser.listLanguages().then(
            (languages) => setState({ languages: [...languages].sort(compareNames), error: null }),
            (error) => setState({ languages: [], error }),
        );
    }, [recogniser]);

    return state;
}

function compareNames(first, second) {
    return first.name.localeCompare(second.name);
}
