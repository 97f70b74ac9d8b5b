import { StyleSheet, Text } from 'react-native';

import { colors, fonts } from '../../theme';

// The view is captured as the customer's image, so the owner's font scale must not change it.
const DocumentText = ({ variant = 'detail', style, children }) => (
  <Text allowFontScaling={false} style={[styles[variant], style]}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  heading: {
    fontFamily: fonts.extraBold,
    fontSize: 15,
    lineHeight: 20,
    color: colors.text,
  },
  strong: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 17,
    color: colors.text,
  },
  detail: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 16,
    color: colors.textSecondary,
  },
  label: {
    fontFamily: fonts.bold,
    fontSize: 9,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
});

export default DocumentText;
