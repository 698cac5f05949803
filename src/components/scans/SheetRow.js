import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { FadeOut } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, radius, useThemedStyles } from '../../styles/theme.js';
import ToolbarButton from '../ToolbarButton.js';
import SheetCard from './SheetCard.js';

const DELETE_BUTTON_WIDTH = 88;

/** A sheet's card with swipe to delete. Every function in `actions` takes the sheet. */
function SheetRow({ sheet, flaggedCount, actions }) {
    const styles = useThemedStyles(createStyles);
    const swipeable = useRef(null);
    const isSwiped = useRef(false);
    const canRetry = sheet.status === 'failed' && sheet.imagePaths.length > 0;

    async function handleDelete() {
        await actions.deleteSheet(sheet);
        swipeable.current?.close();
    }

    /** A touch that is part of a swipe, or lands on a swiped row, is not a tap on the card. */
    const ignoreWhileSwiped = (action) => () => {
        if (!isSwiped.current) action(sheet);
    };

    return (
        <Animated.View exiting={FadeOut.duration(ANIMATION_DURATION_MS)}>
            <ReanimatedSwipeable
                ref={swipeable}
                overshootRight={false}
                containerStyle={styles.swipeable}
                onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
                onSwipeableClose={() => (isSwiped.current = false)}
                renderRightActions={() => (
                    <ToolbarButton
                        icon="trash-can-outline"
                        label="Delete"
                        aria-label={`Delete ${sheet.title}`}
                        color="onDanger"
                        onPress={handleDelete}
                        style={styles.deleteButton}
                    />
                )}
            >
                <SheetCard
                    sheet={sheet}
                    flaggedCount={flaggedCount}
                    onPress={ignoreWhileSwiped(actions.openSheet)}
                    onLongPress={ignoreWhileSwiped(actions.showSheetMenu)}
                    onRename={() => actions.renameSheet(sheet)}
                    onDelete={handleDelete}
                    onRetry={canRetry ? () => actions.openSheet(sheet) : null}
                />
            </ReanimatedSwipeable>
        </Animated.View>
    );
}

export default memo(SheetRow);

const createStyles = (colors) =>
    StyleSheet.create({
        swipeable: { overflow: 'visible' },
        // The negative margin extends the fill under the card's rounded corners.
        deleteButton: {
            width: DELETE_BUTTON_WIDTH + radius.card,
            marginLeft: -radius.card,
            paddingLeft: radius.card,
            borderTopRightRadius: radius.card,
            borderBottomRightRadius: radius.card,
            backgroundColor: colors.danger,
        },
    });
