// Crashlytics adds an Xcode step that uploads symbols, and that step needs the Firebase file.
const withoutSymbolUpload = { platforms: { ios: { scriptPhases: [] } } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': withoutSymbolUpload },
};
