import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, Pressable, StyleSheet, View } from 'react-native';

import {
  buildOutlineLayers,
  findOutlinedSection,
  fitOutlines,
  fitPhoto,
} from '../../domain/scanGeometry';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { usePhotoUri } from '../../hooks/usePhotos';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import ScanLine from './ScanLine';
import SectionOutlines from './SectionOutlines';
import { useLayoutSize } from './useLayoutSize';

/** A transform of the viewport that shows the whole photo at `progress` 0 and `frame` at 1. */
const buildZoomTransform = (progress, { photo, viewport, frame }) => {
  const scale = fitPhoto(photo, viewport).width / frame.width;
  const offsetX = (viewport.width - frame.width) / 2 - frame.left;
  const offsetY = (viewport.height - frame.height) / 2 - frame.top;
  const interpolateRange = outputRange =>
    progress.interpolate({ inputRange: [0, 1], outputRange });

  return [
    { translateX: interpolateRange([offsetX * scale, 0]) },
    { translateY: interpolateRange([offsetY * scale, 0]) },
    { scale: interpolateRange([scale, 1]) },
  ];
};

const OutlinedPhoto = ({ photo, viewport, choices, isScanning, onToggle }) => {
  const { uri } = usePhotoUri(photo);
  const shouldReduceMotion = useReduceMotion();
  const pressedSectionRef = useRef(null);
  const outlines = choices.map(({ outline }) => outline);
  const frame = fitOutlines(photo, viewport, outlines);
  const layers = buildOutlineLayers(choices, frame);
  const progress = useAnimatedNumber(layers.length > 0 ? 1 : 0, 0);
  const transform = buildZoomTransform(progress, { photo, viewport, frame });

  const handlePressIn = ({ nativeEvent }) => {
    pressedSectionRef.current = findOutlinedSection(layers, {
      x: nativeEvent.locationX,
      y: nativeEvent.locationY,
    });
  };

  const handlePress = () => {
    if (pressedSectionRef.current) {
      onToggle(pressedSectionRef.current);
    }
  };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="scan-photo"
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.content, { transform }]}>
        {uri && (
          // By default Android decodes a file once, at the size before the zoom.
          <Image
            testID="scan-image"
            source={{ uri }}
            resizeMethod="scale"
            style={[styles.image, frame]}
          />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
          <SectionOutlines layers={layers} viewport={viewport} />
        </Animated.View>
        {isScanning && !shouldReduceMotion && <ScanLine frame={frame} />}
      </Animated.View>
    </Pressable>
  );
};

/**
 * The photo, zoomed to the outlines of `choices`. A tap on an outline calls `onToggle(section)`.
 * Screen readers get one image, and toggle sections in the list.
 */
const ScanPhoto = props => {
  const { t } = useTranslation('scan');
  const [viewport, handleLayout] = useLayoutSize();

  return (
    <View
      accessible
      role="img"
      aria-label={t('photo_label')}
      style={styles.viewport}
      onLayout={handleLayout}
    >
      {viewport && <OutlinedPhoto {...props} viewport={viewport} />}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  // A touch's location is relative to its target, which must be the untransformed Pressable.
  content: { flex: 1, pointerEvents: 'none' },
  image: { position: 'absolute' },
});

export default ScanPhoto;
