import { deleteCachedImage, normaliseImage, verifyJpeg } from './cachedImages.js';
import { camera } from './camera.js';
import { clipboard } from './clipboard.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { createImages } from './images.js';
import { incomingShare } from './incomingShare.js';
import { keyValueStore } from './keyValueStore.js';
import { picker } from './picker.js';
import { recogniser } from './recogniser.js';
import { share } from './share.js';
import { system } from './system.js';

/** Every device capability that the app uses, as the phone implements it. */
export const deviceServices = {
    camera,
    clipboard,
    files,
    haptics,
    images: createImages({ normaliseImage, verifyJpeg, deleteCachedImage }),
    incomingShare,
    keyValueStore,
    picker,
    recogniser,
    share,
    system,
};
