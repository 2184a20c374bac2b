const { existsSync } = require('node:fs');

// Crashlytics adds an Xcode step that uploads symbols, and that step fails without this file.
const hasFirebase = existsSync(`${__dirname}/ios/GoogleService-Info.plist`);
const withoutSymbolUpload = { platforms: { ios: { scriptPhases: [] } } };

module.exports = {
  dependencies: hasFirebase ? {} : { '@react-native-firebase/crashlytics': withoutSymbolUpload },
};
