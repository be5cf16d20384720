import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises the size limit of AsyncStorage's Android database, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMb: number }> = (config, { sizeInMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
