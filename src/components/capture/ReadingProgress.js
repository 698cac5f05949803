import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing, useColors } from '../../styles/theme.js';
import { fitSize } from '../../utilities/cropGeometry.js';
import ActionLayout from '../ActionLayout.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import { useAnnouncement } from '../useAnnouncement.js';
import ScanningImage from './ScanningImage.js';

const IMAGE_WIDTH_RATIO = 0.78;
const IMAGE_HEIGHT_RATIO = 0.44;

export default function ReadingProgress({ image, onCancel }) {
    const colors = useColors();
    const { width, height, fontScale } = useWindowDimensions();
    const imageSize = fitSize(image, {
        width: Math.min(width, MAX_CONTENT_WIDTH) * IMAGE_WIDTH_RATIO,
        height: (height * IMAGE_HEIGHT_RATIO) / Math.max(1, fontScale),
    });
    useAnnouncement('Reading table');
    return (
        <ActionLayout actions={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
            <ScanningImage uri={image.uri} size={imageSize} />
            <ActivityIndicator
                aria-label="Reading table"
                size="large"
                color={colors.primary}
                style={styles.spinner}
            />
            <AppText variant="title" style={styles.centredText}>
                Reading table…
            </AppText>
            <AppText color="textMuted" style={styles.centredText}>
                This happens on your phone.
            </AppText>
        </ActionLayout>
    );
}

const styles = StyleSheet.create({
    spinner: { marginTop: spacing.xl, marginBottom: spacing.sm },
    centredText: { textAlign: 'center' },
});
