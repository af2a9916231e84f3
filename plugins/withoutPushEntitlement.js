const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement, which expo-widgets adds unconditionally. Mods run in reverse order of
 * registration, so app.json must list this plugin before expo-widgets.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, entitlementsConfig => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
