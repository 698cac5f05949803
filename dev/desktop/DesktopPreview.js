import { useRef, useState } from 'react';
import { useColorScheme } from 'react-native';

import { useAppFonts } from '../../src/styles/useAppFonts.js';
import { consumeParameter, getSwitches, SWITCHES } from '../previewOptions.js';
import { getSampleUri, SAMPLES } from '../samples/samples.js';
import { SEEDS } from '../seeds/seeds.js';
import { NON_IMAGE_SHARE } from '../standIns/incomingShare.js';
import ChoiceRow from './ChoiceRow.js';
import PhoneFrame, { DEVICES } from './PhoneFrame.js';
import './desktop.css';

const COLOR_SCHEMES = { light: 'Light', dark: 'Dark' };

function getLabels(items) {
    return Object.fromEntries(Object.entries(items).map(([name, { label }]) => [name, label]));
}

/** Moves the page's one-time parameters, and a copy of its switches, to the iframe's address. */
function createLaunch() {
    const parameters = new URLSearchParams(window.location.search);
    parameters.set('frame', 'off');
    consumeParameter('seed');
    consumeParameter('share');
    return { id: performance.now(), url: `/?${parameters}` };
}

/** Shows the app in a phone frame beside the sample photos and the switches. */
export default function DesktopPreview() {
    useAppFonts();
    const frameRef = useRef(null);
    const [launch, setLaunch] = useState(createLaunch);
    const [deviceName, setDeviceName] = useState('phone');
    const [colorScheme, setColorScheme] = useState(useColorScheme());
    const switches = getSwitches();

    function relaunchApp(parameterName, value) {
        const url = new URL(window.location.href);
        url.searchParams.set(parameterName, value);
        window.history.replaceState(null, '', url);
        setLaunch(createLaunch());
    }

    function shareToApp(share) {
        frameRef.current.contentWindow.postMessage({ share }, window.location.origin);
    }

    return (
        <main className="desktop">
            <PhoneFrame
                key={launch.id}
                ref={frameRef}
                url={launch.url}
                device={DEVICES[deviceName]}
                colorScheme={colorScheme}
            />
            <aside>
                <h1>Gridlift preview</h1>
                <p>
                    Click a photo to share it to the app, then press Read table. For a photo of your
                    own: New scan, Choose photo, Browse.
                </p>
                <div className="sample-grid">
                    {SAMPLES.map(({ id, label }) => (
                        <button key={id} onClick={() => shareToApp(id)}>
                            <img src={getSampleUri(id)} alt="" />
                            {label}
                        </button>
                    ))}
                    <button onClick={() => shareToApp(NON_IMAGE_SHARE)}>
                        <span aria-hidden>PDF</span>
                        Not an image
                    </button>
                </div>
                <h2>Device</h2>
                <ChoiceRow
                    label="Screen"
                    options={getLabels(DEVICES)}
                    value={deviceName}
                    onChoose={setDeviceName}
                />
                <ChoiceRow
                    label="Theme"
                    options={COLOR_SCHEMES}
                    value={colorScheme}
                    onChoose={setColorScheme}
                />
                {Object.entries(SWITCHES).map(([name, { label, values }]) => (
                    <ChoiceRow
                        key={name}
                        label={label}
                        options={values}
                        value={switches[name]}
                        onChoose={(value) => relaunchApp(name, value)}
                    />
                ))}
                <h2>Replace all scans</h2>
                <ChoiceRow
                    label="With"
                    options={getLabels(SEEDS)}
                    onChoose={(seedName) => relaunchApp('seed', seedName)}
                />
            </aside>
        </main>
    );
}
