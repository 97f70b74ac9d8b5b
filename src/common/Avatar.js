import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const getInitials = name =>
  name
    .split(/[\s&"“(-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');

const Avatar = ({ name, size = 44, style }) => {
  const initials = getInitials(name ?? '');

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size }, style]}
    >
      {initials ? (
        <AppText
          variant="header"
          color={colors.primaryText}
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon
          name="account-outline"
          size={size / 2}
          color={colors.primaryText}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});

export default Avatar;
