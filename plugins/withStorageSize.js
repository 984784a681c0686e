/** Raises AsyncStorage's limit on Android, which is otherwise 6 MB for all records together. */
import plugins from 'expo/config-plugins.js';

const { AndroidConfig, withGradleProperties } = plugins;

export default function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
}
