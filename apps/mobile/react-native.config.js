export default {
  dependencies: {
    // Its Android module is a template that does not implement its spec, and Android never loads it.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
