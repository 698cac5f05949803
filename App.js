import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import Button from './src/components/Button.js';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import MessageScreen from './src/components/MessageScreen.js';
import Navigator from './src/screens/Navigator.js';
import { LibraryContext } from './src/state/LibraryContext.js';
import { ServicesContext } from './src/state/ServicesContext.js';
import { SettingsContext } from './src/state/SettingsContext.js';
import { useLaunch } from './src/state/useLaunch.js';
import { useAppFonts } from './src/styles/useAppFonts.js';
import { describeError } from './src/utilities/describeError.js';

/** `services` holds the device capabilities; `src/api/deviceServices.js` lists them. */
export default function App({ services }) {
    const areFontsLoaded = useAppFonts();
    const launch = useLaunch(services);
    const isLoaded = areFontsLoaded && launch.status !== 'loading';

    useEffect(() => {
        if (isLoaded) services.system.hideSplashScreen();
    }, [isLoaded, services]);

    if (!isLoaded) return null;
    return (
        <GestureHandlerRootView>
            <StatusBar style="light" />
            {launch.status === 'failed' ? (
                <MessageScreen {...describeError(launch.error)}>
                    <Button label="Try again" onPress={launch.retry} />
                </MessageScreen>
            ) : (
                <ServicesContext value={services}>
                    <SettingsContext value={launch.settingsRepository}>
                        <LibraryContext value={launch.sheetRepository}>
                            <KeyboardProvider>
                                <ErrorBoundary>
                                    <Navigator />
                                </ErrorBoundary>
                            </KeyboardProvider>
                        </LibraryContext>
                    </SettingsContext>
                </ServicesContext>
            )}
        </GestureHandlerRootView>
    );
}
