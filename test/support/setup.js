import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Image } from 'react-native';
import { IMAGE_SIZE } from './createLines.js';

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);

// jest-expo mocks the callback form of the native image loader, which React Native no longer calls.
Image.getSize = async (_uri, onSuccess) => {
    onSuccess?.(IMAGE_SIZE.width, IMAGE_SIZE.height);
    return IMAGE_SIZE;
};

// Rendering the whole app can take seconds on a busy two-core machine.
configure({ asyncUtilTimeout: 10000 });

// Registered before the library's own cleanup, which first lets timers update the tree outside act.
afterEach(cleanupAsync);
