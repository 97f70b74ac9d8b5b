import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { colors } from '../../theme';

const SWEEP_DURATION_MS = 1100;
const LINE_HEIGHT = 3;

/** A line that sweeps down and up `frame` while it is mounted. */
const ScanLine = ({ frame }) => {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const createSweep = toValue =>
      Animated.timing(progress, {
        toValue,
        duration: SWEEP_DURATION_MS,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([createSweep(1), createSweep(0)]),
    );
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, frame.height - LINE_HEIGHT],
  });

  return (
    <View style={[styles.frame, frame]}>
      <Animated.View style={[styles.line, { transform: [{ translateY }] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  line: {
    height: LINE_HEIGHT,
    backgroundColor: colors.onPrimary,
    boxShadow: `0 0 20px 6px ${colors.onDarkAccent}`,
  },
});

export default ScanLine;
