import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import ActionLayout from '../ActionLayout.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import IconTile from '../IconTile.js';
import EmptyIllustration from './EmptyIllustration.js';

const ILLUSTRATION_HEIGHT_RATIO = 0.19;

const TIPS = [
    { icon: 'crop-square', title: 'Shoot square', detail: 'Hold the phone parallel to the page' },
    { icon: 'arrow-expand-all', title: 'Get close', detail: 'Let the table fill the frame' },
    { icon: 'white-balance-sunny', title: 'Use good light', detail: 'Avoid shadows and glare' },
];

export default function EmptyLibrary({ onNewScan }) {
    const { height } = useWindowDimensions();
    return (
        <ActionLayout>
            <EmptyIllustration height={height * ILLUSTRATION_HEIGHT_RATIO} />
            <AppText role="heading" variant="headline" style={styles.title}>
                No scans yet
            </AppText>
            <AppText color="textMuted" style={styles.centredText}>
                Turn any table into a spreadsheet.{'\n'}Nothing leaves your phone.
            </AppText>
            <Button label="New scan" icon="plus" onPress={onNewScan} style={styles.button} />
            <Card style={styles.tips}>
                {TIPS.map(({ icon, title, detail }) => (
                    <View key={title} accessible style={styles.tip}>
                        <IconTile name={icon} size={40} />
                        <View style={styles.tipText}>
                            <AppText font="bold">{title}</AppText>
                            <AppText variant="detail" color="textMuted">
                                {detail}
                            </AppText>
                        </View>
                    </View>
                ))}
            </Card>
        </ActionLayout>
    );
}

const styles = StyleSheet.create({
    title: { marginTop: spacing.sm, textAlign: 'center' },
    centredText: { textAlign: 'center' },
    button: { alignSelf: 'stretch', marginVertical: spacing.md },
    tips: { alignSelf: 'stretch', gap: spacing.md, padding: spacing.lg },
    tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    tipText: { flex: 1 },
});
