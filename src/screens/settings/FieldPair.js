import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Row from '../../common/Row';
import { spacing } from '../../theme';

const MIN_COLUMN_WIDTH = 116;

/** Two fields side by side, or stacked when large text would wrap their labels. */
const FieldPair = ({ children }) => {
  const { fontScale } = useWindowDimensions();

  return (
    <Row wrap gap={spacing.md} align="flex-start">
      {Children.map(children, child => (
        <View
          style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
        >
          {child}
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%' },
});

export default FieldPair;
