const { readXml } = require('./projectFiles');

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const listElements = (xmlPath, tagName) =>
  Array.from(readXml(xmlPath).getElementsByTagName(tagName));

const listPermissions = manifestPath =>
  listElements(manifestPath, 'uses-permission').map(element => ({
    name: element
      .getAttribute('android:name')
      .replace('android.permission.', ''),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));

module.exports = { APP_MANIFEST, listElements, listPermissions };
