const { getDefaultConfig } = require("expo/metro-config");

// The working directory, so that the dev project can use this file too.
const config = getDefaultConfig(process.cwd());

// A module loads when it is first used, so Today doesn't wait for the camera, sheets or zod.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
