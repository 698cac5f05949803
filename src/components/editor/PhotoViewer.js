import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
    ANIMATION_DURATION_MS,
    contentColumn,
    spacing,
    useThemedStyles,
} from '../../styles/theme.js';
import { formatCount } from '../../utilities/formatCount.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import PhotoTitleBar from '../PhotoTitleBar.js';
import { useAnnouncement } from '../useAnnouncement.js';
import { useBackButton } from '../useBackButton.js';
import PhotoPage from './PhotoPage.js';

/**
 * The original photos, over the editor. `pages` is `{ imageUri, flaggedBoxes }[]`. It opens on
 * `selectedPageIndex`, where it outlines `selectedBox` unless that is null.
 */
export default function PhotoViewer({ pages, selectedPageIndex, selectedBox, onClose }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const [index, setIndex] = useState(selectedPageIndex);
    const { imageUri, flaggedBoxes } = pages[index];
    const hasSeveralPages = pages.length > 1;
    const title = hasSeveralPages ? `Page ${index + 1} of ${pages.length}` : 'Original photo';
    const caption =
        flaggedBoxes.length > 0
            ? `${formatCount(flaggedBoxes.length, 'cell')} marked for review`
            : 'Pinch or double-tap to zoom';
    useBackButton(onClose);
    useAnnouncement(title);

    return (
        <Animated.View
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
            onAccessibilityEscape={onClose}
            style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
            <PhotoTitleBar title={title} closeLabel="Close photo" onClose={onClose} />
            <PhotoPage
                key={imageUri}
                imageUri={imageUri}
                label={title}
                flaggedBoxes={flaggedBoxes}
                selectedBox={index === selectedPageIndex ? selectedBox : null}
            />
            <View style={styles.pageBar}>
                {hasSeveralPages && (
                    <IconButton
                        icon="chevron-left"
                        iconSize={28}
                        label="Previous page"
                        color="accent"
                        disabled={index === 0}
                        onPress={() => setIndex(index - 1)}
                    />
                )}
                <AppText variant="detail" color="onPhotoMuted" style={styles.caption}>
                    {caption}
                </AppText>
                {hasSeveralPages && (
                    <IconButton
                        icon="chevron-right"
                        iconSize={28}
                        label="Next page"
                        color="accent"
                        disabled={index === pages.length - 1}
                        onPress={() => setIndex(index + 1)}
                    />
                )}
            </View>
        </Animated.View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        viewer: { position: 'absolute', inset: 0, backgroundColor: colors.photoBackground },
        pageBar: {
            ...contentColumn,
            minHeight: 56,
            flexDirection: 'row',
            alignItems: 'center',
            paddingHorizontal: spacing.sm,
        },
        caption: { flex: 1, textAlign: 'center' },
    });
