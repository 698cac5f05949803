import { useWindowDimensions } from 'react-native';

const BEZEL_WIDTH = 12;
const WINDOW_MARGIN = 24;
const PANEL_WIDTH = 400;

export const DEVICES = {
    phone: { label: '390 × 844', width: 390, height: 844, cornerRadius: 46 },
    small: { label: '320 × 568', width: 320, height: 568, cornerRadius: 14 },
    tablet: { label: '820 × 1180', width: 820, height: 1180, cornerRadius: 22 },
};

/** Shows `url` in an iframe, so that the app's window has the size of `device`. */
export default function PhoneFrame({ ref, url, device, colorScheme }) {
    const windowSize = useWindowDimensions();
    const outerWidth = device.width + 2 * BEZEL_WIDTH;
    const outerHeight = device.height + 2 * BEZEL_WIDTH;
    const scale = Math.min(
        1,
        (windowSize.height - 2 * WINDOW_MARGIN) / outerHeight,
        (windowSize.width - PANEL_WIDTH - 3 * WINDOW_MARGIN) / outerWidth,
    );

    return (
        <div style={{ flex: 'none', width: outerWidth * scale, height: outerHeight * scale }}>
            <iframe
                ref={ref}
                className="phone-frame"
                title="Gridlift"
                src={url}
                width={device.width}
                height={device.height}
                style={{
                    // An iframe's prefers-color-scheme follows the color-scheme of its element.
                    colorScheme,
                    borderWidth: BEZEL_WIDTH,
                    borderRadius: device.cornerRadius + BEZEL_WIDTH,
                    transform: `scale(${scale})`,
                }}
            />
        </div>
    );
}
