import { Animated, Pressable, StyleSheet } from 'react-native';

import { colors } from '../theme';

/** Dims what is behind a sheet or dialog. `opacity` is an Animated.Value. */
const Backdrop = ({ opacity, onPress }) => (
  <Animated.View
    aria-hidden
    style={[StyleSheet.absoluteFill, styles.backdrop, { opacity }]}
  >
    <Pressable
      tabIndex={-1}
      onPress={() => onPress()}
      style={StyleSheet.absoluteFill}
    />
  </Animated.View>
);

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});

export default Backdrop;
