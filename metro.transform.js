// With inline requires, a module runs when it is first used, so a launch pays only for the first
// screen. A module that is needed for its side effect must have a bare `import 'module'`.
exports.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // Every screen needs React, and `expo` installs globals that other modules use.
    nonInlinedRequires: [
      'react',
      'react/jsx-runtime',
      'react/jsx-dev-runtime',
      'react-native',
      'expo',
    ],
  },
});
