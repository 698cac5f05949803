import {
    getPendingResultAsync,
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

/** These options make the picker copy the file instead of decoding it at full size. */
const PICKER_OPTIONS = {
    mediaTypes: ['images'],
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function getAssetUri(result) {
    return result?.assets?.[0].uri ?? null;
}

export const picker = {
    /** Resolves to the URI of a cache copy of the chosen photo, or to null when cancelled. */
    async pickImage() {
        return getAssetUri(await launchImageLibraryAsync(PICKER_OPTIONS));
    },

    /** Resolves to the photo chosen while Android had destroyed the activity, or to null. */
    async getPendingImage() {
        return getAssetUri(await getPendingResultAsync());
    },
};
