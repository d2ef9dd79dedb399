module.exports = {
  dependencies: {
    // iOS shares through React Native's own Share, so it has no need of this library.
    'react-native-share': { platforms: { ios: null } },
  },
};
