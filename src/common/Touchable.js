import { Pressable, StyleSheet } from 'react-native';

import { usePressGuard } from '../hooks/usePressGuard';

/** A Pressable with pressed feedback. A double tap acts once unless `repeatable` is set. */
const Touchable = ({
  onPress,
  repeatable = false,
  role = 'button',
  disabled = false,
  busy = false,
  style,
  ...pressableProps
}) => {
  const handleGuardedPress = usePressGuard(onPress);

  return (
    <Pressable
      role={role}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={repeatable ? () => onPress() : handleGuardedPress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !busy && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
