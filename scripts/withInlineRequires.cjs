/**
 * Makes a Metro bundle evaluate a named import on first use, so launch runs only what it needs.
 * A default import is still evaluated together with the module that imports it.
 */
module.exports = function withInlineRequires(config) {
  const getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return { ...config, transformer: { ...config.transformer, getTransformOptions } };
};
