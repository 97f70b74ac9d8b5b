import { StyleSheet } from 'react-native';

import AppText from '../../common/AppText';
import Button from '../../common/Button';
import Row from '../../common/Row';
import { colors, spacing } from '../../theme';

const AuthPrompt = ({ prompt, actionLabel, onAction }) => (
  <Row gap={0} wrap style={styles.row}>
    <AppText color={colors.textSecondary}>{prompt}</AppText>
    <Button
      label={actionLabel}
      variant="text"
      compact
      onPress={onAction}
      style={styles.action}
    />
  </Row>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'center', marginBottom: -spacing.sm },
  action: { paddingHorizontal: 6 },
});

export default AuthPrompt;
