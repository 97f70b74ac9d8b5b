const path = require('path');

const xcode = require('xcode');

const { resolvePath } = require('./projectFiles');

const PROJECT_FILE = 'ios/Coatbook.xcodeproj/project.pbxproj';

const removeQuotes = value => String(value).replace(/^"(.*)"$/, '$1');

/** Reads the app target. Returned paths are relative to the repository root. */
const readXcodeTarget = () => {
  const project = xcode.project(resolvePath(PROJECT_FILE)).parseSync();
  const objects = Object.assign(
    {},
    ...Object.values(project.hash.project.objects),
  );
  const getObject = id => {
    if (!objects[id]) {
      throw new Error(`${PROJECT_FILE} references the undefined object ${id}`);
    }
    return objects[id];
  };
  const getObjects = references =>
    references.map(({ value }) => getObject(value));

  const target = project.getFirstTarget().firstTarget;
  const listPhases = type =>
    getObjects(target.buildPhases).filter(({ isa }) => isa === type);
  const listPhasePaths = type =>
    listPhases(type)
      .flatMap(({ files }) => getObjects(files))
      .map(({ fileRef }) =>
        path.join('ios', removeQuotes(getObject(fileRef).path)),
      );
  const configurations = getObjects(
    getObject(target.buildConfigurationList).buildConfigurations,
  );

  return {
    sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
    /** Gives the distinct values of a build setting across Debug and Release. */
    listSettingValues: name => [
      ...new Set(
        configurations.map(({ buildSettings }) =>
          removeQuotes(buildSettings[name]),
        ),
      ),
    ],
  };
};

module.exports = { readXcodeTarget };
