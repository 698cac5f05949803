import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '../styles/theme.js';

/** A decorative icon; `color` is a palette key. The enclosing control carries the label. */
export default function Icon({ name, size = 24, color = 'text', style }) {
    const colors = useColors();
    return (
        <MaterialCommunityIcons
            name={name}
            size={size}
            color={colors[color]}
            style={style}
            aria-hidden
        />
    );
}
