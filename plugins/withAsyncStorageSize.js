const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

/** Raises AsyncStorage's total size on Android from its default of 6 MB. */
module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key), SIZE_PROPERTY];
    return config;
  });
};
