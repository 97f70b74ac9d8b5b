import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { colors, fonts, radii, spacing } from '../theme';
import AppText, { MAX_FONT_SCALE } from './AppText';
import { useSetFocusedField } from './FormScrollView';

const Affix = ({ children }) =>
  typeof children === 'string' ? (
    <AppText color={colors.textSecondary}>{children}</AppText>
  ) : (
    children
  );

const TextField = ({
  ref,
  label,
  prefix,
  suffix,
  hint,
  error,
  multiline = false,
  autoFocus = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const containerRef = useRef(null);
  const setFocusedField = useSetFocusedField();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  const focusesOnMount = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle(ref, () => inputRef.current);
  useAnnouncement(error);

  const handleFocus = event => {
    setIsFocused(true);
    setFocusedField?.(containerRef.current);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    setFocusedField?.(null);
    onBlur?.(event);
  };

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={[styles.container, style]}
    >
      {label ? (
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {prefix ? <Affix>{prefix}</Affix> : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error || hint}
          autoFocus={focusesOnMount}
          multiline={multiline}
          // The iOS number pads have no return key; this adds a Done button above them.
          returnKeyType={multiline ? undefined : 'done'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            !inputProps.value && styles.empty,
            multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {suffix ? <Affix>{suffix}</Affix> : null}
      </View>
      {error ? (
        <AppText role="alert" variant="secondary" color={colors.danger}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  label: { fontFamily: fonts.semiBold },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 3px ${colors.primaryTint}`,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontFamily: fonts.semiBold,
    fontSize: 15,
    color: colors.text,
  },
  empty: { fontFamily: fonts.medium },
  multiline: {
    minHeight: 96,
    maxHeight: 180,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    verticalAlign: 'top',
  },
});

export default TextField;
