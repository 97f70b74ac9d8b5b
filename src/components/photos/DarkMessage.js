import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import { colors, radii, spacing } from '../../theme';

/** An empty state for a `DarkScreen`. */
const DarkMessage = ({ icon, title, message }) => (
  <View style={styles.container}>
    <View style={styles.outerRing}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color={colors.onDarkAccent} />
      </View>
    </View>
    <AppText
      role="heading"
      variant="header"
      color={colors.onPrimary}
      align="center"
    >
      {title}
    </AppText>
    <AppText
      color={colors.onHeroSecondary}
      align="center"
      style={styles.message}
    >
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.page,
  },
  outerRing: {
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.onDarkFill,
    borderRadius: radii.pill,
  },
  iconCircle: {
    padding: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkFill,
  },
  message: { maxWidth: 300 },
});

export default DarkMessage;
