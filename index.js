import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App.js';
import { deviceServices } from './src/api/deviceServices.js';

// App hides the splash screen once the fonts and the library have loaded.
SplashScreen.preventAutoHideAsync();

function DeviceApp() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App services={deviceServices} />
        </SafeAreaProvider>
    );
}

registerRootComponent(DeviceApp);
