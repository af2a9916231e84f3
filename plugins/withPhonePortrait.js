const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = '    super.onCreate(null)';
const ORIENTATION_LOCK = `    if (resources.configuration.smallestScreenWidthDp < 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }
`;

/** Locks Android phones to portrait and lets tablets rotate; the manifest's screenOrientation cannot vary by size. */
module.exports = function withPhonePortrait(config) {
  return withMainActivity(config, activityConfig => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`MainActivity does not contain the anchor "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(ORIENTATION_LOCK)) {
      activityConfig.modResults.contents = contents.replace(ANCHOR, ORIENTATION_LOCK + ANCHOR);
    }
    return activityConfig;
  });
};
