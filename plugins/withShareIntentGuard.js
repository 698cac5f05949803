const { AndroidConfig, withMainActivity } = require('expo/config-plugins');

const IMPORTS = ['android.content.Intent', 'expo.modules.shareintent.ExpoShareIntentSingleton'];
const SUPER_ON_CREATE = '    super.onCreate(null)\n';
const ON_CREATE = '  override fun onCreate(';

const DISCARD_REPLAYED_SHARE = `    // Android passes the original intent again when it recreates the activity.
    val isRelaunch =
      savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isRelaunch && intent.action == Intent.ACTION_SEND) {
      setIntent(Intent(Intent.ACTION_MAIN))
    }
`;

const STORE_NEW_SHARE = `  // React Native drops an intent that arrives while it starts, so store it until it is requested.
  override fun onNewIntent(intent: Intent) {
    if (intent.action == Intent.ACTION_SEND) {
      ExpoShareIntentSingleton.intent = intent
    } else {
      super.onNewIntent(intent)
    }
  }

`;

function insertBefore(source, anchor, insertion) {
    if (source.includes(insertion)) {
        return source;
    }
    if (!source.includes(anchor)) {
        throw new Error(`MainActivity.kt does not contain the anchor "${anchor.trim()}"`);
    }
    return source.replace(anchor, insertion + anchor);
}

/**
 * Makes Android deliver each share exactly once. After the system has killed the process,
 * expo-share-intent alone replays the share that first opened the app and loses a new one.
 */
module.exports = function withShareIntentGuard(config) {
    return withMainActivity(config, (modConfig) => {
        let source = AndroidConfig.CodeMod.addImports(
            modConfig.modResults.contents,
            IMPORTS,
            false,
        );
        source = insertBefore(source, SUPER_ON_CREATE, DISCARD_REPLAYED_SHARE);
        source = insertBefore(source, ON_CREATE, STORE_NEW_SHARE);
        modConfig.modResults.contents = source;
        return modConfig;
    });
};
