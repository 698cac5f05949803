import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button role, and pressed and disabled feedback. */
export default function Touchable({ style, disabled, ...pressableProps }) {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
});
