const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes push notifications and Live Activities, which expo-widgets enables unconditionally. Mods run in reverse
 * order of registration, so app.json must list this plugin before expo-widgets.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, entitlementsConfig => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
  return withInfoPlist(configWithoutPush, infoConfig => {
    infoConfig.modResults.NSSupportsLiveActivities = false;
    return infoConfig;
  });
};
