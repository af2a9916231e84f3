const { withAppBuildGradle } = require('expo/config-plugins');

const UPLOAD_SIGNING = `
// Signs release builds with the upload key when its Gradle properties are set (docs/releasing.md).
if (project.hasProperty('DEPTHMARK_UPLOAD_STORE_FILE')) {
    android.buildTypes.release.signingConfig = android.signingConfigs.create('upload') {
        storeFile = file(project.property('DEPTHMARK_UPLOAD_STORE_FILE'))
        storePassword = project.property('DEPTHMARK_UPLOAD_STORE_PASSWORD')
        keyAlias = project.property('DEPTHMARK_UPLOAD_KEY_ALIAS')
        keyPassword = project.property('DEPTHMARK_UPLOAD_KEY_PASSWORD')
    }
}
`;

/** The template signs release builds with the debug key, which Google Play rejects. */
module.exports = function withUploadSigning(config) {
  return withAppBuildGradle(config, gradleConfig => {
    if (!gradleConfig.modResults.contents.includes(UPLOAD_SIGNING)) {
      gradleConfig.modResults.contents += UPLOAD_SIGNING;
    }
    return gradleConfig;
  });
};
