const { withEntitlementsPlist } = require('expo/config-plugins');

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

// Mods run in reverse order of registration, so this one runs after those of app.json.
module.exports = ({ config }) => ({ ...config, plugins: [withoutPushEntitlement, ...config.plugins] });
