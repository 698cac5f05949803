import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import appConfig from '../../app.json';

export const system = {
    openSettings: () => openSettings(),
    createId: () => randomUUID(),
    getAppVersion: () => appConfig.expo.version,
    usesDecimalComma: () => getLocales()[0].decimalSeparator === ',',
    hideSplashScreen: () => hideAsync(),
};
