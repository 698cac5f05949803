import { use } from 'react';

import { consumeParameter, getSwitches } from '../previewOptions.js';
import { seedLibrary } from '../seeds/seedLibrary.js';
import { createServices } from '../standIns/createServices.js';
import { createFiles } from '../standIns/files.js';

let servicesPromise;

async function loadServices() {
    const files = await createFiles();
    const seedName = consumeParameter('seed');
    if (seedName) {
        await seedLibrary(seedName, files);
    }
    return createServices({ switches: getSwitches(), files });
}

/** Suspends until the stored images are loaded and the `seed` URL parameter is applied. */
export function usePreviewServices() {
    return use(getServicesPromise());
}

function getServicesPromise() {
    servicesPromise ??= loadServices();
    return servicesPromise;
}
