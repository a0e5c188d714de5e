// For Jest. Expo applies the same preset by default when it bundles.
module.exports = { presets: ['babel-preset-expo'] };
