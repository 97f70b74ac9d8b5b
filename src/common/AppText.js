import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../theme';

export const MAX_FONT_SCALE = 1.6;
const MUTED_VARIANTS = ['secondary', 'caption'];

const getDefaultColor = variant =>
  MUTED_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;

const AppText = ({
  variant = 'body',
  color = getDefaultColor(variant),
  align,
  tabular = false,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      typography[variant],
      { color, textAlign: align },
      tabular && styles.tabular,
      textProps.adjustsFontSizeToFit && styles.fitted,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // When rounding makes the frame shorter than a fixed line height, iOS shrinks the text to 4 points.
  fitted: { lineHeight: undefined },
});

export default AppText;
