import { registerRootComponent } from 'expo';

import DesktopPreview from './desktop/DesktopPreview.js';
import PhonePreview from './phone/PhonePreview.js';

const MIN_DESKTOP_WIDTH = 760;

const parameters = new URLSearchParams(window.location.search);
const hasFrame = parameters.get('frame') !== 'off' && window.innerWidth >= MIN_DESKTOP_WIDTH;

registerRootComponent(hasFrame ? DesktopPreview : PhonePreview);
