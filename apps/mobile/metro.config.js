const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Left alone, Metro uses only one of two cores.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));

// A browser runs a module when it is first used, not at launch: forms and sheets cost the first card nothing.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

module.exports = config;
