/** Makes a Metro bundle evaluate each module on first use, so launch runs only what it needs. */
module.exports = function withInlineRequires(config) {
  const getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return { ...config, transformer: { ...config.transformer, getTransformOptions } };
};
