export const createFakeLinking = () => {
  let canOpenUrls = true;

  const linking = {
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      if (!canOpenUrls) {
        throw new Error(`No installed app handles the URL ${url}`);
      }
      linking.openedUrls.push(url);
    },
    async openSettings() {
      linking.settingsOpenCount += 1;
    },
    setCanOpenUrls(value) {
      canOpenUrls = value;
    },
  };
  return linking;
};
