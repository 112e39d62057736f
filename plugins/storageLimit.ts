import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Room for ten groups' five years many times over. Android's default is 6 MB, and it takes only what is used. */
const LIMIT_MB = 256;

export function withStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (project) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(project.modResults, 'AsyncStorage_db_size_in_MB', String(LIMIT_MB));
    return project;
  });
}
