import { useEffect, useImperativeHandle } from 'react';
import { Image } from 'react-native';

import { camera as deviceCamera } from '../../src/api/camera.js';
import { getSampleUri } from '../samples/samples.js';

const SAMPLE_ID = 'supplier-prices';

function SamplePreview({ ref, style, onReady }) {
    const uri = getSampleUri(SAMPLE_ID);
    useImperativeHandle(ref, () => ({ takePhoto: async () => uri }), [uri]);
    useEffect(() => {
        onReady();
    }, [onReady]);
    return <Image source={{ uri }} style={style} />;
}

function MissingPreview({ onError }) {
    useEffect(() => {
        onError(new Error('Simulated device without a camera.'));
    }, [onError]);
    return null;
}

function createCamera(permission, Preview) {
    const getPermission = async () => permission;
    return { getPermission, requestPermission: getPermission, Preview };
}

/** The `camera` service for each value of the `camera` switch. */
export const CAMERA_SERVICES = {
    sample: createCamera({ status: 'granted', canAskAgain: true }, SamplePreview),
    webcam: deviceCamera,
    denied: createCamera({ status: 'denied', canAskAgain: false }, SamplePreview),
    none: createCamera({ status: 'granted', canAskAgain: true }, MissingPreview),
};
