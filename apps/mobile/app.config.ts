import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Step League",
  slug: "step-league",
  scheme: "stepleague",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  web: { bundler: "metro", output: "single" },
  plugins: [
    // Each web page loads its own code, so a spectator never downloads the signed-in app.
    ["expo-router", { asyncRoutes: { web: true, default: false } }],
    "expo-secure-store",
    "expo-localization",
  ],
  experiments: { typedRoutes: true },
};

export default config;
