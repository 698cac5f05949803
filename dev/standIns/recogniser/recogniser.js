import { recognisePhoto } from './recognisePhoto.js';

const SLOW_DELAY_MS = 30_000;

async function recogniseAfterDelay(imageUri) {
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return recognisePhoto(imageUri);
}

function createRecogniser(recognise) {
    // Only the English model is installed.
    return { recognise, listLanguages: async () => [{ code: 'en', name: 'English' }] };
}

/** The `recogniser` service for each value of the `recogniser` switch. */
export const RECOGNISER_SERVICES = {
    working: createRecogniser(recognisePhoto),
    slow: createRecogniser(recogniseAfterDelay),
    failing: createRecogniser(() => Promise.reject(new Error('Simulated recogniser failure.'))),
};
