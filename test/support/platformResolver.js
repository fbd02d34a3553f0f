const resolveWithWorklets = require('react-native-worklets/jest/resolver');

function preferReactNativeEntry(packageJson) {
  return { ...packageJson, main: packageJson['react-native'] ?? packageJson.main };
}

/**
 * Resolves gesture-handler through its "react-native" field, as Metro does. The worklets Babel
 * plugin does not recognise the gesture callbacks in the CommonJS build that "main" points to.
 */
module.exports = function resolveModule(request, options) {
  return request.startsWith('react-native-gesture-handler')
    ? resolveWithWorklets(request, { ...options, packageFilter: preferReactNativeEntry })
    : resolveWithWorklets(request, options);
};
