import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Row from '../../common/Row';
import { spacing } from '../../theme';

const MIN_COLUMN_WIDTH = 116;
const FIELD_PADDING_WIDTH = 32;
const CHARACTER_WIDTH = 9;

/** Two fields side by side, or stacked when a column would not hold a label or `characterCount` characters. */
const FieldPair = ({ characterCount = 0, children }) => {
  const { fontScale } = useWindowDimensions();
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    FIELD_PADDING_WIDTH + characterCount * CHARACTER_WIDTH,
  );

  return (
    <Row wrap gap={spacing.md} align="flex-start">
      {Children.map(children, child => (
        <View style={[styles.column, { flexBasis: columnWidth * fontScale }]}>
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
