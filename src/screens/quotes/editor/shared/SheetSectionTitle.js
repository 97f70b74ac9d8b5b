import { StyleSheet } from 'react-native';

import AppText from '../../../../common/AppText';
import { colors, spacing } from '../../../../theme';

const SheetSectionTitle = ({ title }) => (
  <AppText
    role="heading"
    variant="label"
    color={colors.textSecondary}
    style={styles.title}
  >
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});

export default SheetSectionTitle;
