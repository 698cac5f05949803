import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import App from '../../App.js';
import { getSwitches } from '../previewOptions.js';
import Keyboard, { useIsTextFieldFocused } from './Keyboard.js';
import SystemBars from './SystemBars.js';
import { usePreviewServices } from './usePreviewServices.js';
import './phone.css';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 50, right: 0, bottom: 28, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Renders App across the whole window, with a phone's insets, system bars and keyboard. */
export default function PhonePreview() {
    const services = usePreviewServices();
    const { width, height } = useWindowDimensions();
    const isKeyboardVisible = useIsTextFieldFocused() && getSwitches().keyboard === 'on';
    const deviceInsets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
    const insets = useMemo(
        () => (isKeyboardVisible ? { ...deviceInsets, bottom: 0 } : deviceInsets),
        [deviceInsets, isKeyboardVisible],
    );

    return (
        <div className="phone">
            <View style={{ flex: 1, overflow: 'hidden' }}>
                <SafeAreaFrameContext value={frame}>
                    <SafeAreaInsetsContext value={insets}>
                        <App services={services} />
                    </SafeAreaInsetsContext>
                </SafeAreaFrameContext>
            </View>
            {isKeyboardVisible && <Keyboard />}
            <SystemBars insets={deviceInsets} />
        </div>
    );
}
