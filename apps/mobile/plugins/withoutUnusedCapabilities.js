const { withEntitlementsPlist, withInfoPlist, withPlugins } = require("expo/config-plugins");

/** expo-notifications always claims push, and ours are all local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** expo-task-manager always claims background fetch, and our task runs as background processing. */
const withoutFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });

/** List this first: the earlier a plugin is listed, the later it runs. */
module.exports = (config) => withPlugins(config, [withoutPush, withoutFetch]);
