import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);

// Rendering the whole app can take seconds on a busy two-core machine.
configure({ asyncUtilTimeout: 10000 });
