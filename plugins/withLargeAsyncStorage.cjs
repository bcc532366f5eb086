const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android stops AsyncStorage at 6 MB, which weeks of drafts would pass.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return gradle;
  });
