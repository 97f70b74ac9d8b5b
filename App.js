import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import ErrorBoundary from './src/common/ErrorBoundary';
import { DialogProvider } from './src/context/DialogProvider';
import { ReduceMotionProvider } from './src/context/ReduceMotionProvider';
import ServicesProvider from './src/context/ServicesProvider';
import { ToastProvider } from './src/context/ToastProvider';
import i18n from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import { colors } from './src/theme';

const App = ({ adapters }) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="dark-content" />
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ReduceMotionProvider>
          <ServicesProvider adapters={adapters}>
            <ErrorBoundary>
              <ToastProvider>
                <DialogProvider>
                  <RootNavigator />
                </DialogProvider>
              </ToastProvider>
            </ErrorBoundary>
          </ServicesProvider>
        </ReduceMotionProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

export default App;
