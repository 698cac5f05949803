import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

const ICON_SIZE = 17;

/** Draws the status bar and the home indicator inside `insets`. */
export default function SystemBars({ insets }) {
    return (
        <div aria-hidden>
            <div className="status-bar" style={{ height: insets.top }}>
                <time>9:41</time>
                <MaterialCommunityIcons name="airplane" size={ICON_SIZE} color="white" />
                <MaterialCommunityIcons name="battery" size={ICON_SIZE} color="white" />
            </div>
            {insets.bottom > 0 && <div className="home-indicator" />}
        </div>
    );
}
