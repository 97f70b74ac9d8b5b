import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import ActionTile from '../../../common/ActionTile';
import AppText from '../../../common/AppText';
import Row from '../../../common/Row';
import QuoteCard from '../../../components/QuoteCard';
import { colors, spacing } from '../../../theme';
import { listRowActions } from './rowActions';

const ACTION_WIDTH = 92;

/** `onSwipeOpen` receives the Swipeable, so the list can close it when another row opens. */
const SwipeableQuoteRow = ({
  quote,
  heading,
  onOpen,
  onShowMenu,
  onAction,
  onSwipeOpen,
}) => {
  const { t } = useTranslation('quotes');
  const { fontScale } = useWindowDimensions();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const actions = listRowActions(quote);

  const handleSwipeStart = () => {
    setIsSwiped(true);
    onSwipeOpen(swipeableRef.current);
  };

  const handleAction = actionName => {
    swipeableRef.current.close();
    onAction(actionName, quote);
  };

  // A drag that starts on the card is neither a press nor a long press.
  const handlePress = () => !isSwiped && onOpen(quote);
  const handleLongPress = () => !isSwiped && onShowMenu(quote);

  const renderActions = () => (
    <Row
      style={[
        styles.actions,
        { width: actions.length * ACTION_WIDTH * fontScale + spacing.sm },
      ]}
    >
      {isSwiped &&
        actions.map(({ name, icon, destructive }) => (
          <ActionTile
            key={name}
            icon={icon}
            label={t(name)}
            tone={destructive ? 'destructive' : 'primary'}
            onPress={() => handleAction(name)}
            style={styles.action}
          />
        ))}
    </Row>
  );

  return (
    <View>
      {heading ? (
        <AppText
          variant="label"
          role="heading"
          color={colors.textSecondary}
          style={styles.heading}
        >
          {heading}
        </AppText>
      ) : null}
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        rightThreshold={40}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <QuoteCard
          quote={quote}
          onPress={handlePress}
          onLongPress={handleLongPress}
          accessibilityActions={actions.map(({ name }) => ({
            name,
            label: t(name),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onAction(nativeEvent.actionName, quote)
          }
          style={styles.card}
        />
      </Swipeable>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  card: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  actions: {
    marginLeft: -spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.page,
  },
  action: { justifyContent: 'center', paddingHorizontal: 0 },
});

export default memo(SwipeableQuoteRow);
