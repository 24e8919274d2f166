const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Metro reads a package's `react-native` field before `main`. Gesture Handler's worklets compile only from there. */
function preferReactNativeEntry(manifest) {
  return typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: preferReactNativeEntry });
