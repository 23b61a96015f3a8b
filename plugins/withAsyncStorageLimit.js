const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the total size of AsyncStorage's database on Android from its default of 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};
