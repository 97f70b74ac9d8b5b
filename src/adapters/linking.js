import { Linking } from 'react-native';

export const linking = {
  openUrl: async url => Linking.openURL(url),
  openSettings: async () => Linking.openSettings(),
};
