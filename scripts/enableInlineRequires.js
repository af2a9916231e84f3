/** Makes Metro evaluate each module on its first use instead of at launch. Shared by every bundle. */
function enableInlineRequires(config) {
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { enableInlineRequires };
