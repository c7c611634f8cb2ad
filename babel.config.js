// The scripts and benchmarks run in Node, which needs only their imports rewritten.
module.exports = (api) =>
  api.caller((caller) => caller?.name === '@babel/register')
    ? { plugins: ['@babel/plugin-transform-modules-commonjs'] }
    : { presets: ['babel-preset-expo'] };
