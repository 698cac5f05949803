import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DialogProvider } from '../components/DialogContext.js';
import TabBar from '../components/TabBar.js';
import { ToastProvider } from '../components/ToastContext.js';
import { useColors } from '../styles/theme.js';
import Camera from './Camera.js';
import Crop from './Crop.js';
import Editor from './Editor.js';
import IncomingImageListener from './IncomingImageListener.js';
import PageProcessing from './PageProcessing.js';
import Processing from './Processing.js';
import ScanProvider from './ScanProvider.js';
import Scans from './Scans.js';
import Settings from './Settings.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** The back swipe would compete with the crop handles and bypass Cancel. */
const NO_BACK_GESTURE = { gestureEnabled: false };

/**
 * On Android ActionSheetProvider reparents its children whenever a menu opens, which would rebuild
 * any native screens beneath it. So each route has its own, and the tabs stay plain views.
 */
function renderScreenLayout({ children }) {
    return (
        <ActionSheetProvider>
            <ToastProvider>{children}</ToastProvider>
        </ActionSheetProvider>
    );
}

function Tabs() {
    return (
        <Tab.Navigator
            tabBar={(props) => <TabBar {...props} />}
            detachInactiveScreens={false}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen name="Scans" component={Scans} />
            <Tab.Screen name="Settings" component={Settings} />
        </Tab.Navigator>
    );
}

export default function Navigator() {
    const navigationRef = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    const { background } = useColors();
    const animation = useReducedMotion() ? 'none' : 'default';
    const theme = useMemo(
        () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
        [background],
    );

    return (
        <DialogProvider>
            <ScanProvider navigation={navigationRef}>
                <NavigationContainer
                    ref={navigationRef}
                    theme={theme}
                    onReady={() => setIsReady(true)}
                >
                    <Stack.Navigator
                        screenLayout={renderScreenLayout}
                        screenOptions={{ headerShown: false, animation }}
                    >
                        <Stack.Screen name="Tabs" component={Tabs} />
                        <Stack.Screen name="Camera" component={Camera} />
                        <Stack.Screen name="Editor" component={Editor} />
                        <Stack.Group screenOptions={NO_BACK_GESTURE}>
                            <Stack.Screen name="Crop" component={Crop} />
                            <Stack.Screen name="Processing" component={Processing} />
                            <Stack.Screen name="PageProcessing" component={PageProcessing} />
                        </Stack.Group>
                    </Stack.Navigator>
                </NavigationContainer>
            </ScanProvider>
            {isReady && <IncomingImageListener navigation={navigationRef} />}
        </DialogProvider>
    );
}
