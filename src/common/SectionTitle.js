import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Row from './Row';

const SectionTitle = ({ title, actionLabel, onAction, style }) => (
  <Row style={[styles.row, style]}>
    <AppText variant="section" role="heading" style={styles.title}>
      {title}
    </AppText>
    {actionLabel ? (
      <Button
        variant="text"
        compact
        label={actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    ) : null}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  title: { flex: 1 },
  // The touch target overhangs the row, so a title has one height with or without an action.
  action: { marginVertical: -10, marginRight: -spacing.md },
});

export default SectionTitle;
