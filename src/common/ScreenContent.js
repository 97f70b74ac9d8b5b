import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import FormScrollView from './FormScrollView';

const ScreenContent = ({ ref, style, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <FormScrollView
      ref={ref}
      style={styles.scrollView}
      contentStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.page },
        style,
      ]}
    >
      {children}
    </FormScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.page },
});

export default ScreenContent;
