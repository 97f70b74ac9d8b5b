import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

const Stepper = ({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
  onPressValue,
  inline = false,
  style,
}) => {
  const { t } = useTranslation();

  const handleStep = nextValue => {
    onChange(nextValue);
    // The screen reader's focus stays on the button, away from the value.
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  };

  const valueText = (
    <AppText
      variant="header"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatValue(value)}
    </AppText>
  );

  return (
    <View style={[styles.stepper, inline && styles.inline, style]}>
      <AppText
        variant={inline ? 'bodyStrong' : 'secondary'}
        align={inline ? 'left' : 'center'}
        style={inline && styles.inlineLabel}
      >
        {label}
      </AppText>
      <Row gap={0} style={inline && styles.inlineControls}>
        <IconButton
          icon="minus"
          label={t('decrease', { label })}
          repeatable
          disabled={value <= min}
          onPress={() => handleStep(Math.max(min, value - step))}
          style={styles.button}
        />
        {onPressValue ? (
          <Touchable
            aria-label={t('labeled_value', {
              label,
              value: formatValue(value),
            })}
            onPress={onPressValue}
            style={styles.value}
          >
            {valueText}
            <Icon
              name="chevron-down"
              size={14}
              color={colors.primaryText}
              style={styles.valueChevron}
            />
          </Touchable>
        ) : (
          <View style={styles.value}>{valueText}</View>
        )}
        <IconButton
          icon="plus"
          label={t('increase', { label })}
          repeatable
          disabled={value >= max}
          onPress={() => handleStep(Math.min(max, value + step))}
          style={styles.button}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { gap: spacing.xs },
  inline: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { flex: 1 },
  inlineControls: { width: 156 },
  valueChevron: { position: 'absolute', bottom: -2, alignSelf: 'center' },
  button: { borderRadius: radii.control },
  value: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

export default Stepper;
