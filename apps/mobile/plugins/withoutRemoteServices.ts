import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

/** expo-notifications always adds this entitlement, but reminders are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-camera's manifest asks Play services to install ML Kit, which sends usage data. */
const withoutMlKit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const attributes = {
      'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
      'tools:node': 'remove',
    };
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: attributes }];
    return mod;
  });

const withoutRemoteServices: ConfigPlugin = (config) =>
  withoutMlKit(withoutPushEntitlement(config));

export default withoutRemoteServices;
