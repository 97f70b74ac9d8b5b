import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { buildWheelShapes, WHEEL_VIEW_SIZE } from '../domain/wheelDrawing';
import { colors } from '../theme';
import Icon from './Icon';

const WIDTH = 176;
const HEIGHT = 136;
const POWDER_DOTS = [
  { cx: 14, cy: 52, r: 4 },
  { cx: 24, cy: 28, r: 2.5 },
  { cx: 10, cy: 76, r: 2 },
  { cx: 158, cy: 34, r: 3 },
  { cx: 166, cy: 88, r: 4.5 },
  { cx: 153, cy: 110, r: 2 },
];
const WHEEL_SHAPES = buildWheelShapes({
  colorHex: colors.heroStart,
  sections: [
    { section: 'lip', colorHex: colors.primary },
    { section: 'barrel', colorHex: colors.primaryMuted },
  ],
});
const OUTLINE = {
  fill: colors.surface,
  stroke: colors.primaryMuted,
  strokeWidth: 2,
};
const TEXT_LINE = {
  stroke: colors.primaryMuted,
  strokeWidth: 5,
  strokeLinecap: 'round',
};

const Wheel = ({ left, top, size }) => (
  <G transform={`translate(${left} ${top}) scale(${size / WHEEL_VIEW_SIZE})`}>
    {WHEEL_SHAPES.map(({ name, attributes }) => (
      <Path key={name} {...attributes} />
    ))}
  </G>
);

const DRAWINGS = {
  wheel: <Wheel left={42} top={22} size={92} />,
  quotes: (
    <>
      <Rect x={50} y={16} width={76} height={100} rx={10} {...OUTLINE} />
      <Path d="M64 36h26" {...TEXT_LINE} stroke={colors.primary} />
      <Path d="M64 54h48M64 68h36M64 82h22" {...TEXT_LINE} />
      <Circle cx={120} cy={100} r={29} fill={colors.surface} />
      <Wheel left={94} top={74} size={52} />
    </>
  ),
  customers: (
    <>
      <Rect x={46} y={26} width={84} height={40} rx={10} {...OUTLINE} />
      <Rect x={32} y={40} width={112} height={64} rx={12} {...OUTLINE} />
      <Circle cx={62} cy={64} r={9} fill={colors.primary} />
      <Path d="M46 90a16 14 0 0 1 32 0z" fill={colors.primary} />
      <Path d="M92 60h28" {...TEXT_LINE} stroke={colors.heroStart} />
      <Path d="M92 74h38M92 87h22" {...TEXT_LINE} />
    </>
  ),
  search: (
    <>
      <Rect x={46} y={18} width={72} height={94} rx={10} {...OUTLINE} />
      <Path d="M60 38h40M60 53h24M60 68h14" {...TEXT_LINE} />
      <Path
        d="M124 100l16 16"
        {...TEXT_LINE}
        stroke={colors.heroStart}
        strokeWidth={9}
      />
      <Circle
        cx={107}
        cy={83}
        r={22}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={6}
      />
      <Path
        d="M96 82a11 11 0 0 1 10-10"
        fill="none"
        {...TEXT_LINE}
        strokeWidth={4}
      />
    </>
  ),
};

/** Draws the picture called `name`, or `icon` on the same backdrop. */
const Illustration = ({ name, icon }) => (
  <View aria-hidden style={styles.container}>
    <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
      <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={64} fill={colors.primaryTint} />
      {POWDER_DOTS.map(dot => (
        <Circle key={dot.cx} fill={colors.primaryMuted} {...dot} />
      ))}
      {icon ? (
        <Rect x={52} y={32} width={72} height={72} rx={20} {...OUTLINE} />
      ) : (
        DRAWINGS[name]
      )}
    </Svg>
    {icon ? <Icon name={icon} size={38} color={colors.primary} /> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default Illustration;
