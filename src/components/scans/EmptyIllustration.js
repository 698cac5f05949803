import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { lightColors } from '../../styles/palettes.js';
import { useColors } from '../../styles/theme.js';

const ROWS = [0, 1, 2, 3, 4];
const COLUMNS = [0, 1, 2];

/** A printed table behind a phone that shows the same table as a grid. */
export default function EmptyIllustration({ height }) {
    const colors = useColors();
    return (
        <View aria-hidden>
            <Svg width={height * 1.34} height={height} viewBox="0 0 228 170">
                <Path d="M2 34 L226 2 V134 L2 168 Z" fill={colors.accent} opacity={0.7} />
                <G transform="rotate(-8 76 90)">
                    <Rect
                        x={20}
                        y={30}
                        width={116}
                        height={116}
                        rx={9}
                        fill={lightColors.surface}
                    />
                    {ROWS.flatMap((row) =>
                        COLUMNS.map((col) => (
                            <Rect
                                key={`${row}-${col}`}
                                x={32 + col * 30}
                                y={45 + row * 19}
                                width={row === 0 ? 22 : 19 - ((row + col) % 3) * 2}
                                height={5}
                                rx={2.5}
                                fill={lightColors.text}
                                opacity={row === 0 ? 1 : 0.32}
                            />
                        )),
                    )}
                </G>
                <Rect x={108} y={12} width={94} height={154} rx={18} fill={lightColors.text} />
                <Rect x={113} y={17} width={84} height={144} rx={13} fill={lightColors.surface} />
                <Path
                    d="M113 46 V30 a13 13 0 0 1 13 -13 h58 a13 13 0 0 1 13 13 V46 Z"
                    fill={lightColors.header}
                />
                <Rect x={113} y={46} width={84} height={3} fill={colors.accent} />
                {ROWS.flatMap((row) =>
                    COLUMNS.map((col) => (
                        <Rect
                            key={`${row}-${col}`}
                            x={119 + col * 25}
                            y={57 + row * 19}
                            width={22}
                            height={16}
                            rx={3}
                            fill={getCellFill(row, col)}
                        />
                    )),
                )}
            </Svg>
        </View>
    );
}

function getCellFill(row, col) {
    if (row === 0) return lightColors.accent;
    return row === 2 && col === 1 ? lightColors.flagMarker : lightColors.primaryTint;
}
