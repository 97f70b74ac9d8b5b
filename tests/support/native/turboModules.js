/**
 * Builds a jest.mock replacement for TurboModuleRegistry that adds `modules`,
 * so that a library's JavaScript runs for real above a stand-in native module.
 */
export const extendTurboModuleRegistry = modules => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  return {
    get: name => modules[name] ?? registry.get(name),
    getEnforcing: name => modules[name] ?? registry.getEnforcing(name),
  };
};
