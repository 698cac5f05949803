import { getLocales } from 'expo-localization';
import packageJson from '../../package.json';
import { system } from '../../src/api/system.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
    [',', true],
    ['.', false],
    [null, false],
])('usesDecimalComma with the separator %j is %s', (decimalSeparator, expected) => {
    getLocales.mockReturnValue([{ decimalSeparator }]);
    expect(system.usesDecimalComma()).toBe(expected);
});

test('the app version is the package version', () => {
    expect(system.getAppVersion()).toBe(packageJson.version);
});
