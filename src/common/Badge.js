import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ label, tone = 'neutral', icon, style }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].fill }, style]}>
    {icon ? <Icon name={icon} size={14} color={tones[tone].text} /> : null}
    <AppText variant="chip" color={tones[tone].text}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
});

export default Badge;
