import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';

import { colors } from '../theme';

// Covered screens stay mounted, so only the focused one may override the app's status bar.
const FocusedStatusBar = ({ barStyle }) =>
  useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;

const Screen = ({ statusBarStyle, style, children }) => (
  <View style={[styles.screen, style]}>
    {statusBarStyle ? <FocusedStatusBar barStyle={statusBarStyle} /> : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});

export default Screen;
