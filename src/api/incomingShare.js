import { useLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import { clearShareExtensionCopies, isCachedImage } from './cachedImages.js';

/** Part of the URL with which the iOS share extension opens the app. */
const SHARE_URL_MARKER = '://dataUrl=';
/** This Android error (spelt as the library spells it) is followed by a readable content URI. */
const COPY_FAILURE_PREFIX = 'cannot retreive absoluteFilePath';

/** The library copies most Android files to the cache; other paths need a storage permission. */
function getAndroidUri({ filePath, contentUri }) {
    const fileUri = filePath && `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
    return fileUri && isCachedImage(fileUri) ? fileUri : contentUri;
}

/** Returns the URI of the first shared file, or null. iOS sends `payload` as JSON text. */
function getSharedUri(payload) {
    if (Platform.OS === 'ios') {
        return JSON.parse(payload).files?.[0]?.path ?? null;
    }
    return payload.files?.length > 0 ? getAndroidUri(payload.files[0]) : null;
}

/**
 * Reports each incoming share once. Whether a file is an image is decided later, by decoding it.
 *
 * This uses the module instead of `useShareIntent`, which can report an iOS share twice and omits
 * the content URI, the only readable address of a file shared from Android's file manager.
 */
function IncomingShareListener({ onImage, onUnsupported }) {
    const linkingUrl = useLinkingURL();

    const reportShare = useEffectEvent((uri) => {
        ShareIntentModule.clearShareIntent(getShareExtensionKey());
        if (uri === null) {
            onUnsupported();
        } else {
            onImage(uri);
        }
        clearShareExtensionCopies(Platform.OS === 'ios' ? uri : null);
    });

    useEffect(() => {
        const subscriptions = [
            ShareIntentModule.addListener('onChange', ({ value }) => {
                reportShare(getSharedUri(value));
            }),
            ShareIntentModule.addListener('onError', ({ value }) => {
                if (!value.startsWith(COPY_FAILURE_PREFIX)) {
                    reportShare(null);
                }
            }),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    // iOS: every share opens the app with a new URL.
    useEffect(() => {
        if (Platform.OS !== 'ios') {
            return;
        }
        if (linkingUrl?.includes(SHARE_URL_MARKER)) {
            ShareIntentModule.getShareIntent(linkingUrl).catch(() => reportShare(null));
        } else {
            clearShareExtensionCopies(null);
        }
    }, [linkingUrl]);

    // Android: the activity stores the intent until it is requested (plugins/withShareIntentGuard).
    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const requestShare = () => {
            ShareIntentModule.getShareIntent('').catch(() => reportShare(null));
        };
        requestShare();
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                requestShare();
            }
        });
        return () => subscription.remove();
    }, []);

    return null;
}

export const incomingShare = { Listener: IncomingShareListener };
