import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, spacing } from '../../theme';
import { useLayoutSize } from './useLayoutSize';

// Clears the hint at the bottom of the viewfinder.
const VERTICAL_MARGIN = 64;
const CROSSHAIR_RADIUS = 9;

const GuideDrawing = ({ width, height }) => {
  const centerX = width / 2;
  const centerY = height / 2;
  const radius = Math.min(centerX - spacing.xxl, centerY - VERTICAL_MARGIN);
  const maskPath = [
    `M0 0H${width}V${height}H0Z`,
    `M${centerX - radius} ${centerY}`,
    `a${radius} ${radius} 0 1 0 ${2 * radius} 0`,
    `a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`,
  ].join('');
  const crosshairPath = [
    `M${centerX - CROSSHAIR_RADIUS} ${centerY}h${2 * CROSSHAIR_RADIUS}`,
    `M${centerX} ${centerY - CROSSHAIR_RADIUS}v${2 * CROSSHAIR_RADIUS}`,
  ].join('');

  return (
    <Svg width={width} height={height}>
      <Path d={maskPath} fill={colors.backdrop} fillRule="evenodd" />
      <G fill="none" stroke={colors.onPrimary} strokeLinecap="round">
        <Circle cx={centerX} cy={centerY} r={radius} strokeWidth={3} />
        <Path d={crosshairPath} strokeWidth={2} />
      </G>
    </Svg>
  );
};

/** Dims the viewfinder outside the circle that the wheel should fill. */
const FramingGuide = () => {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && <GuideDrawing {...size} />}
    </View>
  );
};

export default FramingGuide;
