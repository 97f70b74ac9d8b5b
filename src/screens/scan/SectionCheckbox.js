import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Row from '../../common/Row';
import Touchable from '../../common/Touchable';
import ColorDot from '../../components/ColorDot';
import { getSectionName, joinDetails } from '../../domain/lineItemText';
import { colors, outlineColors, radii, sizes, spacing } from '../../theme';

const CheckIcon = ({ isChecked, size }) => (
  <Icon
    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size={size}
    color={isChecked ? colors.primary : colors.iconMuted}
  />
);

const ColorName = ({ color }) =>
  color ? (
    <AppText variant="caption" numberOfLines={1}>
      {color}
    </AppText>
  ) : null;

const RowContent = ({ choice, statusText, priceText }) => (
  <Row gap={spacing.md}>
    <ColorDot hex={outlineColors[choice.section]} size={14} />
    <View style={styles.name}>
      <AppText variant="bodyStrong">{getSectionName(choice.section)}</AppText>
      <ColorName color={choice.color} />
    </View>
    <AppText variant="secondary">{statusText}</AppText>
    <AppText
      variant="label"
      color={choice.isSelected ? colors.text : colors.textSecondary}
      align="right"
      tabular
      style={styles.price}
    >
      {priceText}
    </AppText>
    <CheckIcon isChecked={choice.isSelected} size={26} />
  </Row>
);

const TileContent = ({ choice, statusText, priceText }) => (
  <>
    <Row>
      <ColorDot hex={outlineColors[choice.section]} size={12} />
      <AppText variant="bodyStrong" style={styles.name}>
        {getSectionName(choice.section)}
      </AppText>
      <CheckIcon isChecked={choice.isSelected} size={22} />
    </Row>
    <AppText variant="caption">{joinDetails([statusText, priceText])}</AppText>
    <ColorName color={choice.color} />
  </>
);

/** One section as a full-width row, or with `isTile` as a half-width tile. */
const SectionCheckbox = ({
  choice,
  statusText,
  priceText,
  isTile,
  disabled,
  onToggle,
}) => {
  const Content = isTile ? TileContent : RowContent;

  return (
    <Touchable
      role="checkbox"
      aria-label={joinDetails([
        getSectionName(choice.section),
        choice.color,
        statusText,
        priceText,
      ])}
      aria-checked={choice.isSelected}
      repeatable
      disabled={disabled}
      onPress={() => onToggle(choice.section)}
      style={isTile ? styles.tile : styles.row}
    >
      <Content choice={choice} statusText={statusText} priceText={priceText} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.fieldFill,
  },
  name: { flex: 1 },
  price: { minWidth: 56 },
});

export default SectionCheckbox;
