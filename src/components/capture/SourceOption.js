import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconTile from '../IconTile.js';
import Touchable from '../Touchable.js';

export default function SourceOption({ icon, label, detail, onPress }) {
    return (
        <Touchable aria-label={label} accessibilityHint={detail} onPress={onPress}>
            <Card style={styles.card}>
                <IconTile name={icon} size={46} />
                <View style={styles.text}>
                    <AppText variant="heading">{label}</AppText>
                    <AppText variant="detail" color="textMuted">
                        {detail}
                    </AppText>
                </View>
                <Icon name="chevron-right" color="textMuted" />
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md + 2 },
    text: { flex: 1 },
});
