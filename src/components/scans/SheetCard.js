import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing, useThemedStyles } from '../../styles/theme.js';
import { formatCount } from '../../utilities/formatCount.js';
import { formatDay, formatListDate } from '../../utilities/formatDate.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';
import SheetThumbnail from './SheetThumbnail.js';

// Beyond either limit, the badge goes under the title. The width is at the default text size.
const MIN_INLINE_BADGE_WIDTH = 360;
const MAX_INLINE_TITLE_LENGTH = 30;

const STATUS_LABELS = { processing: 'Reading table…', failed: 'Couldn’t be read' };
const ACCESSIBILITY_ACTIONS = [
    { name: 'rename', label: 'Rename' },
    { name: 'delete', label: 'Delete' },
];

/** `onRetry` is null when the sheet cannot be retried. */
export default function SheetCard({
    sheet,
    flaggedCount,
    onPress,
    onLongPress,
    onRename,
    onDelete,
    onRetry,
}) {
    const styles = useThemedStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const isBadgeInline =
        width / fontScale >= MIN_INLINE_BADGE_WIDTH &&
        sheet.title.length <= MAX_INLINE_TITLE_LENGTH;
    const isReady = sheet.status === 'ready';
    const date = formatListDate(sheet.createdAt);
    // A status leaves no room for the time of day.
    const summary = isReady
        ? `${sheet.rowCount} × ${sheet.colCount} · ${date}`
        : `${STATUS_LABELS[sheet.status]} · ${formatDay(sheet.createdAt)}`;
    const badge = isReady && flaggedCount > 0 && (
        <View style={[styles.badge, !isBadgeInline && styles.stackedBadge]}>
            <AppText variant="caption" font="bold" color="flagText">
                {flaggedCount} to review
            </AppText>
        </View>
    );

    return (
        <Card style={styles.card}>
            <Touchable
                aria-label={`${sheet.title}, ${describeContent(sheet, flaggedCount)}, ${date}`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent: { actionName } }) => {
                    if (actionName === 'rename') onRename();
                    if (actionName === 'delete') onDelete();
                }}
                onPress={onPress}
                onLongPress={onLongPress}
                style={styles.content}
            >
                <SheetThumbnail sheet={sheet} flaggedCount={flaggedCount} />
                <View style={styles.text}>
                    <AppText variant="heading" numberOfLines={2}>
                        {sheet.title}
                    </AppText>
                    <AppText variant="detail" color="textMuted">
                        {summary}
                    </AppText>
                    {!isBadgeInline && badge}
                </View>
                {isBadgeInline && badge}
                {isReady && flaggedCount === 0 && (
                    <Icon name="check-circle-outline" size={22} color="primary" />
                )}
            </Touchable>
            {onRetry && (
                <Button
                    label="Retry"
                    variant="secondary"
                    isCompact
                    onPress={onRetry}
                    style={styles.retryButton}
                />
            )}
        </Card>
    );
}

function describeContent(sheet, flaggedCount) {
    if (sheet.status !== 'ready') return STATUS_LABELS[sheet.status];
    const size = `${formatCount(sheet.rowCount, 'row')} by ${formatCount(sheet.colCount, 'column')}`;
    return `${size}, ${flaggedCount > 0 ? `${flaggedCount} to review` : 'nothing to review'}`;
}

const createStyles = (colors) =>
    StyleSheet.create({
        card: { flexDirection: 'row', alignItems: 'center' },
        content: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.md,
            padding: spacing.md,
        },
        text: { flex: 1, gap: 2 },
        badge: {
            paddingHorizontal: spacing.sm + 2,
            paddingVertical: spacing.xs,
            borderRadius: radius.pill,
            backgroundColor: colors.flagFill,
        },
        stackedBadge: { alignSelf: 'flex-start', marginTop: 2 },
        retryButton: {
            marginLeft: -spacing.sm,
            marginRight: spacing.md,
            paddingHorizontal: spacing.md,
        },
    });
