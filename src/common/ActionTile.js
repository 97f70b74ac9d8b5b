import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const ActionTile = ({
  icon,
  label,
  tone = 'primary',
  compact = false,
  busy = false,
  style,
  ...touchableProps
}) => {
  const { fill, text } = tones[tone];

  return (
    <Touchable
      busy={busy}
      style={[styles.tile, { backgroundColor: fill }, style]}
      {...touchableProps}
    >
      <View style={styles.icon}>
        {busy ? (
          <ActivityIndicator aria-hidden color={text} />
        ) : (
          <Icon name={icon} color={text} />
        )}
      </View>
      <AppText variant={compact ? 'chip' : 'label'} color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  icon: { height: 22, justifyContent: 'center' },
});

export default ActionTile;
