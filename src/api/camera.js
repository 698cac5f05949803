import { Camera } from 'expo-camera';
import CameraPreview from './CameraPreview.js';

function selectPermissionFields({ status, canAskAgain }) {
    return { status, canAskAgain };
}

export const camera = {
    async getPermission() {
        return selectPermissionFields(await Camera.getCameraPermissionsAsync());
    },

    async requestPermission() {
        return selectPermissionFields(await Camera.requestCameraPermissionsAsync());
    },

    Preview: CameraPreview,
};
