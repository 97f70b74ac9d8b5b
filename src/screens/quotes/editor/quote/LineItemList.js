import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../../../theme';
import LineItemRow from './LineItemRow';

/** The editor's scrolling content: `header`, the virtualized lines, then `footer`. */
const LineItemList = ({
  draft: { quote, totals },
  header,
  footer,
  onOpen,
  onOpenOptions,
}) => {
  const renderLineItem = ({ item: lineItem, index }) => (
    <LineItemRow
      lineItem={lineItem}
      {...totals.lines[index]}
      currency={quote.currency}
      isFirst={index === 0}
      isLast={index === quote.lineItems.length - 1}
      onOpen={onOpen}
      onOpenOptions={onOpenOptions}
    />
  );

  return (
    <FlatList
      data={quote.lineItems}
      renderItem={renderLineItem}
      windowSize={7}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={[
        styles.footer,
        quote.lineItems.length > 0 && styles.footerAfterLines,
      ]}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.page },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md },
  footerAfterLines: { paddingTop: spacing.md },
});

export default LineItemList;
