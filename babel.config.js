module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself, and Jest runs it only once it has become require().
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
