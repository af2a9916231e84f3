const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE_FILE = 'LauncherImageProvider.kt';
const SOURCE_DIRECTORY = 'app/src/main/java/com/depthmark/widgets';

const PROVIDERS = [
  { $: { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' } },
  {
    $: {
      'android:name': 'com.depthmark.widgets.LauncherImageProvider',
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    },
  },
];

/** Makes the default launcher visible to `resolveActivity` on Android 11 and later. */
const LAUNCHER_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

/** Replaces react-native-android-widget's image provider, which any installed app can read. */
module.exports = function withPrivateWidgetImages(config) {
  const configWithSource = withDangerousMod(config, [
    'android',
    modConfig => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, SOURCE_DIRECTORY);
      fs.cpSync(path.join(__dirname, SOURCE_FILE), path.join(outputDirectory, SOURCE_FILE));
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithSource, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.provider = [...(application.provider ?? []), ...PROVIDERS];
    modConfig.modResults.manifest.queries[0].intent.push(LAUNCHER_QUERY);
    return modConfig;
  });
};
