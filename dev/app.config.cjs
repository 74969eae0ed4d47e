const { getConfig } = require("expo/config");
const { dirname } = require("node:path");

const { exp } = getConfig(dirname(require.resolve("../mobile/app.json")), { isPublicConfig: true });
const mobile = JSON.parse(JSON.stringify(exp).replaceAll('"./assets/', '"../mobile/assets/'));

module.exports = {
  ...mobile,
  platforms: [...mobile.platforms, "web"],
  web: { favicon: mobile.icon },
};
