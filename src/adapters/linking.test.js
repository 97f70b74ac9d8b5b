import { Linking } from 'react-native';

import { linking } from './linking';

describe('linking', () => {
  it('opens a URL', async () => {
    await linking.openUrl('tel:5550100');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
  });

  it.each([
    ['ios', 'Unable to open URL: tel:5550100'],
    ['android', "Could not open URL 'tel:5550100': No Activity found"],
  ])('rejects a URL that no app handles on %s', async (platform, message) => {
    Linking.openURL.mockRejectedValueOnce(new Error(message));

    await expect(linking.openUrl('tel:5550100')).rejects.toThrow(message);
  });

  it('opens the system settings', async () => {
    await linking.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
