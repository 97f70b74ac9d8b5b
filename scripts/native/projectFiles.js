const fs = require('fs');
const path = require('path');

const { DOMParser, onErrorStopParsing } = require('@xmldom/xmldom');

const APPLICATION_ID = 'app.coatbook.mobile';
const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Coatbook/Images.xcassets';

// Every function takes a path relative to the project root, or an absolute one.
const resolvePath = filePath => path.resolve(PROJECT_ROOT, filePath);

const hasFile = filePath => fs.existsSync(resolvePath(filePath));

const readText = filePath => fs.readFileSync(resolvePath(filePath), 'utf8');

const readXml = filePath =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(
    readText(filePath),
    'text/xml',
  );

/** Lists the files below a directory, except hidden ones. */
const listFiles = directory =>
  fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .map(name => path.join(directory, name))
    .filter(filePath => !path.basename(filePath).startsWith('.'))
    .filter(filePath => fs.statSync(resolvePath(filePath)).isFile());

module.exports = {
  ANDROID_RESOURCES,
  APPLICATION_ID,
  IOS_ASSETS,
  PROJECT_ROOT,
  hasFile,
  listFiles,
  readText,
  readXml,
  resolvePath,
};
