const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises AsyncStorage's limit on Android, which is 6 MB by default, to `megabytes`. */
module.exports = function withAsyncStorageSize(appConfig, { megabytes }) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        config.modResults,
        "AsyncStorage_db_size_in_MB",
        String(megabytes),
      );
    return config;
  });
};
