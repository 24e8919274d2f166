/**
 * Fails a release build that has no HTTPS server address. Xcode and Gradle bundle the JavaScript with
 * `expo export:embed`, which sets `NODE_ENV`, loads `.env` and then evaluates every plugin.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const { NODE_ENV: buildMode, EXPO_PUBLIC_SERVER_URL: serverUrl = '' } = process.env;
  const isReleaseBuild = buildMode === 'production' && process.argv.includes('export:embed');
  if (isReleaseBuild && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https:// in a release build, got "${serverUrl}"`);
  }
  return config;
};
