const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A browser runs a module when it is first used, not at launch: forms and sheets cost the first card nothing.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

module.exports = config;
