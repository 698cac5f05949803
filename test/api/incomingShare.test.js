import { act, render } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { useLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';
import { incomingShare } from '../../src/api/incomingShare.js';
import { createFile, mockAppGroup, resetFileSystem } from './fileSystemSupport.js';

jest.mock('../../modules/image-import/index.js', () => ({}));
jest.mock('expo-linking', () => ({ useLinkingURL: jest.fn() }));
jest.mock('expo-share-intent', () => ({
    ShareIntentModule: {},
    getShareExtensionKey: () => 'gridliftShareKey',
}));

const { Listener } = incomingShare;
const CONTENT_URI = 'content://provider/1';

let listeners;
/** What the native side holds: a function that emits the events of one share, or null. */
let pendingShare;
let props;

function addListener(eventName, listener) {
    listeners[eventName] = listener;
    return { remove: () => delete listeners[eventName] };
}

function emitChange(value) {
    listeners.onChange({ value });
}

async function mountListener() {
    const view = render(<Listener {...props} />);
    await act(async () => {});
    return view;
}

beforeEach(() => {
    resetFileSystem();
    listeners = {};
    pendingShare = null;
    props = { onImage: jest.fn(), onUnsupported: jest.fn() };
    useLinkingURL.mockReturnValue(null);
    jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
    Object.assign(ShareIntentModule, {
        addListener,
        getShareIntent: async () => {
            await Promise.resolve();
            pendingShare?.();
        },
        clearShareIntent: () => {
            pendingShare = null;
        },
    });
});

describe('on iOS', () => {
    let appGroup;

    function shareFromExtension(fileName) {
        const file = createFile(appGroup, fileName);
        pendingShare = () => emitChange(JSON.stringify({ files: [{ path: file.uri }] }));
        useLinkingURL.mockReturnValue(
            `gridlift://dataUrl=gridliftShareKey?nonce=${fileName}#media`,
        );
        return file;
    }

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'ios');
        appGroup = mockAppGroup();
    });

    test('a share that starts the app is reported', async () => {
        const file = shareFromExtension('first.heic');
        await mountListener();
        expect(props.onImage.mock.calls).toEqual([[file.uri]]);
    });

    test('a share to the running app is reported', async () => {
        const view = await mountListener();
        const file = shareFromExtension('first.heic');
        await act(async () => view.rerender(<Listener {...props} />));
        expect(props.onImage.mock.calls).toEqual([[file.uri]]);
    });

    test('a share is not reported again after a remount', async () => {
        shareFromExtension('first.heic');
        (await mountListener()).unmount();
        await mountListener();
        expect(props.onImage).toHaveBeenCalledTimes(1);
    });

    test('a share deletes the copies of earlier shares only', async () => {
        createFile(appGroup, 'earlier.heic');
        shareFromExtension('current.heic');
        await mountListener();
        expect(appGroup.list().map((file) => file.name)).toEqual(['current.heic']);
    });

    test('a launch without a share deletes every copy', async () => {
        createFile(appGroup, 'earlier.heic');
        await mountListener();
        expect(appGroup.list()).toEqual([]);
    });
});

describe('on Android', () => {
    const activateApp = () => act(async () => listeners.change('active'));

    function shareFile(filePath) {
        pendingShare = () => emitChange({ files: [{ filePath, contentUri: CONTENT_URI }] });
    }

    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

    test('the path of the cache copy is percent-encoded', async () => {
        shareFile(`${new URL(Paths.cache.uri).pathname}a #1 [50%].jpg`);
        await mountListener();
        expect(props.onImage).toHaveBeenCalledWith(`${Paths.cache.uri}a%20%231%20%5B50%25%5D.jpg`);
    });

    test('a file on external storage is read through its content URI', async () => {
        shareFile('/storage/emulated/0/Download/table.jpg');
        await mountListener();
        expect(props.onImage).toHaveBeenCalledWith(CONTENT_URI);
    });

    test('a share to the running app is reported once', async () => {
        await mountListener();
        shareFile(null);
        await activateApp();
        await activateApp();
        expect(props.onImage).toHaveBeenCalledTimes(1);
    });

    test('a failed copy is not reported as unsupported', async () => {
        pendingShare = () => {
            listeners.onError({
                value: 'cannot retreive absoluteFilePath for content://provider/1',
            });
            emitChange({ files: [{ filePath: null, contentUri: CONTENT_URI }] });
        };
        await mountListener();
        expect(props.onUnsupported).not.toHaveBeenCalled();
    });

    test.each([
        ['text', () => emitChange({ text: 'Hello', type: 'text' })],
        [
            'an intent without a file',
            () => listeners.onError({ value: 'empty uri for file sharing' }),
        ],
        [
            'a provider that fails',
            () => {
                throw new Error('NullPointerException');
            },
        ],
    ])('%s is reported once as unsupported', async (description, emitShare) => {
        pendingShare = emitShare;
        await mountListener();
        await activateApp();
        expect(props.onUnsupported).toHaveBeenCalledTimes(1);
    });

    test('unmounting removes every listener', async () => {
        (await mountListener()).unmount();
        expect(listeners).toEqual({});
    });
});
