import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import BottomActionBar from './BottomActionBar';
import Screen from './Screen';
import ScreenContent from './ScreenContent';

// Edge-to-edge Android does not resize the window, so both platforms use `padding`.
// The header is inside the avoiding view, which makes keyboardVerticalOffset zero.
const FormScreen = ({
  header,
  footer,
  statusBarStyle,
  contentStyle,
  children,
}) => (
  <Screen statusBarStyle={statusBarStyle}>
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {header}
      <ScreenContent style={contentStyle}>{children}</ScreenContent>
      {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
    </KeyboardAvoidingView>
  </Screen>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default FormScreen;
