const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const OWN_SOURCE = readFileSync(__filename);
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
/** Only Babel reads Flow, hoists `jest.mock`, makes worklets and builds native components from their types. */
const NEEDS_BABEL = /@flow|\bjest\.mock\(|\buse(Animated(Style|Props|Reaction)|DerivedValue)\(|\bGesture\.[A-Z]/;

/** Babel took most of the time of a first run, so esbuild takes every file that it can. */
exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  const { platform } = options.caller;
  return {
    getCacheKey: (source, path) =>
      createHash('md5').update(OWN_SOURCE).update(`${esbuild.version} ${platform} ${path}`).update(source).digest('hex'),
    process(source, path, settings) {
      if (NEEDS_BABEL.test(source)) return babel.process(source, path, settings);
      try {
        return esbuild.transformSync(source, {
          loader: LOADERS[extname(path)] ?? 'jsx',
          format: 'cjs',
          jsx: 'automatic',
          define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
          supported: { 'dynamic-import': false },
          tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
          sourcefile: path,
          sourcemap: !path.includes('node_modules'),
          logLevel: 'silent',
        });
      } catch {
        // Flow that does not say so.
        return babel.process(source, path, settings);
      }
    },
  };
};
