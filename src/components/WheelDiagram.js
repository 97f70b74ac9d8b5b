import { memo, useId, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  buildWheelShapes,
  findSectionAtPoint,
  WHEEL_SECTION_PATHS,
  WHEEL_SHEEN_PATH,
  WHEEL_SHEEN_STOPS,
  WHEEL_VIEW_SIZE,
} from '../domain/wheelDrawing';
import { colors, radii, shadows } from '../theme';

// Not a screen reader element: a screen that uses it also lists the sections as buttons.
const SectionPressTarget = ({ size, onPressSection, children }) => {
  const pressedSectionRef = useRef(null);
  const scale = WHEEL_VIEW_SIZE / size;

  const handlePressIn = ({ nativeEvent }) => {
    pressedSectionRef.current = findSectionAtPoint(
      nativeEvent.locationX * scale,
      nativeEvent.locationY * scale,
    );
  };

  const handlePress = () => {
    if (pressedSectionRef.current) {
      onPressSection(pressedSectionRef.current);
    }
  };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {children}
    </Pressable>
  );
};

const WheelDiagram = ({
  wheel,
  size = 48,
  label,
  selectedSection,
  onPressSection,
  hasShadow = false,
  style,
}) => {
  const gradientId = useId();

  const drawing = (
    <View style={[styles.drawing, hasShadow && shadows.floating]}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${WHEEL_VIEW_SIZE} ${WHEEL_VIEW_SIZE}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {WHEEL_SHEEN_STOPS.map(stop => (
              <Stop key={stop.offset} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        {buildWheelShapes(wheel).map(({ name, attributes }) => (
          <Path key={name} {...attributes} />
        ))}
        <Path
          d={WHEEL_SHEEN_PATH}
          fillRule="evenodd"
          fill={`url(#${gradientId})`}
        />
        {selectedSection ? (
          <Path
            d={WHEEL_SECTION_PATHS[selectedSection]}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  );

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[{ width: size, height: size }, style]}
    >
      {onPressSection ? (
        <SectionPressTarget size={size} onPressSection={onPressSection}>
          {drawing}
        </SectionPressTarget>
      ) : (
        drawing
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  drawing: { borderRadius: radii.pill, pointerEvents: 'none' },
  pressed: { opacity: 0.85 },
});

export default memo(WheelDiagram);
