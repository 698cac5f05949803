import { randomUUID } from 'node:crypto';
import { encode as encodeJpeg } from 'jpeg-js';
import { IMAGE_SIZE } from '../support/createLines.js';
import { createFakeCamera } from './fakeCamera.js';
import { createFakeFiles } from './fakeFiles.js';
import { createFakeIncomingShare } from './fakeIncomingShare.js';
import { createFakeKeyValueStore } from './fakeKeyValueStore.js';
import { createFakeRecogniser } from './fakeRecogniser.js';

const WHITE_JPEG = encodeJpeg({ width: 64, height: 48, data: Buffer.alloc(64 * 48 * 4, 255) }).data;

/** Every URI decodes to a white image, except one that ends in `.pdf`. */
function createFakeImages(files) {
    return {
        importImage: jest.fn(async (uri) => {
            if (uri.endsWith('.pdf')) {
                throw Object.assign(new Error(`Cannot decode ${uri}.`), {
                    code: 'UNREADABLE_IMAGE',
                });
            }
            return { uri: files.addCachedImage(), ...IMAGE_SIZE };
        }),
        transformImage: jest.fn(async (image) => ({ ...image, uri: files.addCachedImage() })),
        readScaledJpeg: jest.fn(async () => WHITE_JPEG),
    };
}

/** Returns the `services` of a freshly installed phone. Functions with side effects are mocks. */
export function createFakeServices() {
    const files = createFakeFiles();
    return {
        files,
        keyValueStore: createFakeKeyValueStore(),
        recogniser: createFakeRecogniser(),
        camera: createFakeCamera(files),
        images: createFakeImages(files),
        incomingShare: createFakeIncomingShare(),
        picker: {
            pickImage: jest.fn(async () => files.addCachedImage()),
            getPendingImage: jest.fn(async () => null),
        },
        share: { shareFile: jest.fn(async () => true) },
        clipboard: { copyText: jest.fn(async () => {}) },
        haptics: {
            playLightImpact: jest.fn(async () => {}),
            playSuccess: jest.fn(async () => {}),
        },
        system: {
            openSettings: jest.fn(async () => {}),
            hideSplashScreen: jest.fn(async () => {}),
            createId: () => randomUUID(),
            getAppVersion: () => '1.2.3',
            usesDecimalComma: () => false,
        },
    };
}
