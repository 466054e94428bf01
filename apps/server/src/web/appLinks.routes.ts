import type { App, Context } from "../context";
import { HIDDEN } from "../http/schemas";

/** Phones open this server's links in the app only once these files vouch for it. */
export function appLinkRoutes(app: App, { config }: Context): void {
  const { iosAppId, android } = config.appLinks;
  if (iosAppId) {
    app.get("/.well-known/apple-app-site-association", HIDDEN, async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ "/": "/join/*" }, { "/": "/watch/*" }] }] },
    }));
  }
  if (android) {
    app.get("/.well-known/assetlinks.json", HIDDEN, async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: android.appId,
          sha256_cert_fingerprints: android.fingerprints,
        },
      },
    ]);
  }
}
