const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./src/shared/theme/global.css",
  // Phones default to 14, which would make every size smaller than on the web.
  inlineRem: 16,
});
