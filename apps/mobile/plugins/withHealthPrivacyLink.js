const { withMainActivity } = require("expo/config-plugins");

const ON_CREATE = "override fun onCreate(savedInstanceState: Bundle?) {";

const kotlin = (url) => `private fun showPrivacyIfAsked(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    showPrivacyIfAsked(intent)
    super.onNewIntent(intent)
  }

  ${ON_CREATE}
    showPrivacyIfAsked(intent)`;

/**
 * Health Connect's "privacy policy" link must show the policy. Its intents carry no address, and
 * React Native passes on only those that do, so the activity turns them into a link to /privacy.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes("showPrivacyIfAsked")) return mod;
    if (!contents.includes(ON_CREATE))
      throw new Error("MainActivity has no onCreate to add the privacy link to.");
    mod.modResults.contents = contents.replace(ON_CREATE, kotlin(`${config.scheme}://privacy`));
    return mod;
  });
