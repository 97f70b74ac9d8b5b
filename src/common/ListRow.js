import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  destructive = false,
  style,
  ...containerProps
}) => {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <IconTile icon={icon} tone={destructive ? 'danger' : 'primary'} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={destructive ? colors.danger : colors.text}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="bodyStrong" tabular>
          {value}
        </AppText>
      ) : null}
      {isPressable && trailing === undefined ? (
        <Icon name="chevron-right" size={20} color={colors.iconMuted} />
      ) : (
        trailing
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

export default ListRow;
