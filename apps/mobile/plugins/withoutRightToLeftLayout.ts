import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * The text is English, and left and right in the mouth map and the photo pair must not flip.
 * expo-localization's `supportsRTL` does not change the manifest, which native views follow.
 */
const withoutRightToLeftLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

export default withoutRightToLeftLayout;
