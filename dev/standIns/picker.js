import { createRoot } from 'react-dom/client';

import { picker as devicePicker } from '../../src/api/picker.js';
import PhotoPicker from '../phone/PhotoPicker.js';

/** Offers the sample photos, and the real adapter's file chooser for any other photo. */
function pickImage() {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    return new Promise((resolve) => {
        root.render(
            <PhotoPicker onPick={resolve} onBrowse={() => resolve(devicePicker.pickImage())} />,
        );
    }).finally(() => {
        root.unmount();
        container.remove();
    });
}

export const picker = { ...devicePicker, pickImage };
