module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    plugins: ['./scripts/inlineIcons.js'],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
