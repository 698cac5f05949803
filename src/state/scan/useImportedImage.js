import { useEffect, useState } from 'react';
import { useServices } from '../ServicesContext.js';
import { discardCachedImage } from './discardCachedImage.js';

/**
 * Decodes `sourceUri` into an upright, downscaled image and returns `{ image, error }`, both null
 * while decoding. The cached source and the copy are deleted on unmount.
 */
export function useImportedImage(sourceUri) {
    const { images, files } = useServices();
    const [state, setState] = useState({ image: null, error: null });

    useEffect(() => {
        const result = images.importImage(sourceUri).then(
            (image) => ({ image, error: null }),
            (error) => ({ image: null, error }),
        );
        result.then(setState);
        return () => {
            result.then(({ image }) => {
                discardCachedImage(files, sourceUri);
                if (image) discardCachedImage(files, image.uri);
            });
        };
    }, [images, files, sourceUri]);

    return state;
}
