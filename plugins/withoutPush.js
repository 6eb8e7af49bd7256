const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-widgets always adds: the app updates its own Live Activity.
 * Plugins change a file in reverse order, so app.json lists this one before expo-widgets.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
