import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

const Row = ({
  gap = spacing.sm,
  align = 'center',
  wrap = false,
  style,
  ...viewProps
}) => (
  <View
    style={[
      styles.row,
      gap > 0 && { gap },
      { alignItems: align },
      wrap && styles.wrap,
      style,
    ]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
