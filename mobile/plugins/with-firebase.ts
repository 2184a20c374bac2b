import { copyFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { withDangerousMod, withPlugins, type ExportedConfig } from 'expo/config-plugins';

/** Crashlytics' build step reads the file from ios/, while prebuild puts it in ios/Ospiva/. */
function withPlistBesideProject(config: ExportedConfig): ExportedConfig {
  return withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await copyFile(
        resolve(projectRoot, mod.ios?.googleServicesFile as string),
        join(platformProjectRoot, 'GoogleService-Info.plist'),
      );
      return mod;
    },
  ]);
}

/** Sets Firebase up on each platform whose file is given. Its own plugins demand both files. */
export default function withFirebase(config: ExportedConfig): ExportedConfig {
  const earlierMods = { ios: { ...config.mods?.ios }, android: { ...config.mods?.android } };
  const result: ExportedConfig = withPlugins(config, [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    withPlistBesideProject,
  ]);
  for (const platform of ['ios', 'android'] as const) {
    if (config[platform]?.googleServicesFile) continue;
    result.mods = { ...result.mods, [platform]: earlierMods[platform] };
  }
  return result;
}
