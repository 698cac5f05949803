import { haptics } from '../../src/api/haptics.js';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: () => Promise.reject(new Error('No vibrator')),
    notificationAsync: () => Promise.reject(new Error('No vibrator')),
}));

test.each(['playLightImpact', 'playSuccess'])('%s resolves on a device without haptics', (name) =>
    expect(haptics[name]()).resolves.toBeUndefined(),
);
