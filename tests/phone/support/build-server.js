const { buildSync } = require('esbuild');

/** Jest's global set-up. The server cannot run inside a phone's preset, so it gets a process of its own. */
module.exports = () =>
  void buildSync({
    entryPoints: ['tests/phone/support/server-process.ts'],
    outfile: '.cache/phone-server.mjs',
    bundle: true,
    alias: { vitest: './tests/phone/support/outside-vitest.js' },
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
