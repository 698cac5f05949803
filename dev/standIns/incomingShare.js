import { useEffect, useEffectEvent } from 'react';

import { consumeParameter } from '../previewOptions.js';
import { getSampleUri } from '../samples/samples.js';

/** The value of `share` that stands for a file that is not an image. Others are sample ids. */
export const NON_IMAGE_SHARE = 'document';

/**
 * Delivers the `share` URL parameter as a share at cold start, and each `{ share }` message from
 * this origin as a share to the running app.
 */
function Listener({ onImage, onUnsupported }) {
    const deliverShare = useEffectEvent((share) => {
        if (share === NON_IMAGE_SHARE) {
            onUnsupported();
        } else if (share) {
            onImage(getSampleUri(share));
        }
    });

    useEffect(() => {
        const handleMessage = ({ origin, data }) => {
            if (origin === window.location.origin) {
                deliverShare(data?.share);
            }
        };
        deliverShare(consumeParameter('share'));
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, []);

    return null;
}

export const incomingShare = { Listener };
