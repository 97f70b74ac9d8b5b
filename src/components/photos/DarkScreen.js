import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Screen from '../../common/Screen';
import ScreenHeader from '../../common/ScreenHeader';
import { colors } from '../../theme';

const DarkScreen = ({ title, right, onClose, children }) => {
  const { t } = useTranslation();

  return (
    <Screen statusBarStyle="light-content" style={styles.screen}>
      <ScreenHeader
        dark
        title={title}
        backIcon="close"
        backLabel={t('close')}
        onBack={onClose}
        right={right}
      />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.inverseSurface },
});

export default DarkScreen;
