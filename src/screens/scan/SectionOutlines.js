import Svg, { G, Path } from 'react-native-svg';

import { buildOutlinePath } from '../../domain/scanGeometry';
import { colors, outlineColors } from '../../theme';

const SELECTED_ATTRIBUTES = { fillOpacity: 0.28, strokeWidth: 2 };
const UNSELECTED_ATTRIBUTES = {
  fillOpacity: 0,
  strokeWidth: 1.25,
  strokeDasharray: [3, 5],
};

const Outline = ({ layer: { section, outline, isSelected } }) => {
  const path = buildOutlinePath(outline);

  return (
    <G testID={`outline-${section}`} strokeLinejoin="round">
      {/* The dark edge keeps the outline visible on chrome and white wheels. */}
      {isSelected && (
        <Path d={path} fill="none" stroke={colors.backdrop} strokeWidth={3.5} />
      )}
      <Path
        d={path}
        fill={outlineColors[section]}
        fillRule="evenodd"
        stroke={outlineColors[section]}
        {...(isSelected ? SELECTED_ATTRIBUTES : UNSELECTED_ATTRIBUTES)}
      />
    </G>
  );
};

const SectionOutlines = ({ layers, viewport }) => (
  <Svg width={viewport.width} height={viewport.height}>
    {layers.map(layer => (
      <Outline key={layer.section} layer={layer} />
    ))}
  </Svg>
);

export default SectionOutlines;
