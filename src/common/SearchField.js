import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { colors, fonts, radii, spacing } from '../theme';
import { MAX_FONT_SCALE } from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const SearchField = ({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();

  return (
    <Row style={[styles.frame, style]}>
      <Icon name="magnify" color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('clear_search')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  frame: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.fieldFill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: 15,
    color: colors.text,
  },
});

export default SearchField;
