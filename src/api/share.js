import { File } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import FileShare from '../../modules/file-share/index.js';

export const share = {
    /**
     * Opens the share sheet and resolves to whether the share was completed. On Android that means
     * that a target was chosen. On iOS the promise can stay pending after a target is cancelled.
     */
    async shareFile(uri, mimeType) {
        if (Platform.OS === 'android') {
            return FileShare.shareFile(new File(uri).contentUri, mimeType);
        }
        const { action } = await Share.share({ url: uri });
        return action === Share.sharedAction;
    },
};
