module.exports = {
  dependencies: {
    // Its Android module is a template that does not implement its spec, and cannot compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
