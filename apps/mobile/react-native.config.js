const firebaseFiles = require("./plugins/firebaseFiles");

// Linked without its service file, Firebase fails the build or crashes at launch.
const platforms = {
  ...(!firebaseFiles.ios && { ios: null }),
  ...(!firebaseFiles.android && { android: null }),
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
