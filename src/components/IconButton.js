import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../styles/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon, label, color, iconSize, style, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon name={icon} color={color} size={iconSize} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
