import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import Card from './Card';
import Divider from './Divider';

/** A card that draws a divider between its children. */
const ListCard = ({ style, children }) => (
  <Card padded={false} style={[styles.card, style]}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
});

export default ListCard;
