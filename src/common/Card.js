import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const Card = ({ title, padded = true, style, children, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[
        styles.card,
        padded && styles.padded,
        title && styles.titled,
        style,
      ]}
      {...containerProps}
    >
      {title ? (
        <AppText variant="section" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
  titled: { gap: spacing.md },
});

export default Card;
