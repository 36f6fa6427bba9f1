import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withAppDelegate, withInfoPlist } from 'expo/config-plugins';

const DELEGATE_CONSTRUCTION = 'let delegate = ReactNativeDelegate()';

const withSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: 'JournalSceneDelegate',
          },
        ],
      },
    };
    return mod;
  });

/** Appending to AppDelegate.swift needs no change to the Xcode project. */
const withSceneDelegate: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(DELEGATE_CONSTRUCTION)) {
      throw new Error(
        `AppDelegate.swift lacks "${DELEGATE_CONSTRUCTION}". Run prebuild with --clean.`,
      );
    }
    const sourcePath = path.join(mod.modRequest.projectRoot, 'plugins/SceneDelegate.swift');
    mod.modResults.contents = [
      contents.replace(DELEGATE_CONSTRUCTION, 'let delegate = JournalReactNativeDelegate()'),
      readFileSync(sourcePath, 'utf8'),
    ].join('\n');
    return mod;
  });

const withMultipleWindows: ConfigPlugin = (config) => withSceneDelegate(withSceneManifest(config));

export default withMultipleWindows;
