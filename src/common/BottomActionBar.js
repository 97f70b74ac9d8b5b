import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useToastAnchor } from '../hooks/useToastAnchor';
import { colors, radii, shadows, spacing } from '../theme';

const BottomActionBar = ({ style, children }) => {
  const paddingBottom = useBottomPadding();
  const handleLayout = useToastAnchor();

  return (
    <View
      style={[styles.bar, { paddingBottom }, style]}
      onLayout={handleLayout}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.bar,
  },
});

export default BottomActionBar;
