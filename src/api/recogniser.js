import TextRecognition from '../../modules/text-recognition/index.js';
import { convertRecognisedLines } from './recognisedLines.js';

export const recogniser = {
    /** `language` is 'auto' or a code from `listLanguages`. The image must be upright. */
    async recognise(imageUri, language) {
        const languageCode = language === 'auto' ? null : language;
        return convertRecognisedLines(await TextRecognition.recognise(imageUri, languageCode));
    },

    async listLanguages() {
        const languages = await TextRecognition.listLanguages();
        return languages.sort((first, second) => first.name.localeCompare(second.name));
    },
};
