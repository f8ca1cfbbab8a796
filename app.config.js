const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_BASE_URL) {
  throw new Error('EXPO_PUBLIC_API_BASE_URL must be set in the environment of this build profile.');
}

/** expo-notifications adds the push entitlement, which the app's local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** In a right-to-left locale, Android would mirror labels but not the drawings and scenes that they mark. */
function withoutRtlLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

// Mods run in reverse order of registration, so these run after those of app.json.
module.exports = ({ config }) => ({
  ...config,
  plugins: [withoutPushEntitlement, withoutRtlLayout, ...config.plugins],
});
