/* global __dirname */
const { existsSync } = require("node:fs");
const { join } = require("node:path");

const ifPresent = (name) => (existsSync(join(__dirname, "..", name)) ? `./${name}` : undefined);

/** The operator's Firebase files. A platform without its file is built without Crashlytics. */
module.exports = { ios: ifPresent("GoogleService-Info.plist"), android: ifPresent("google-services.json") };
