const { readdirSync, statSync } = require('node:fs');
const { join } = require('node:path');

const FOLDERS = ['app', 'assets', 'components', 'constants', 'hooks', 'rules', 'services', 'store', 'types'];

/** Every file that the app is made from, as a path from the project's root. */
function appSourceFiles() {
  const root = join(__dirname, '..');
  return FOLDERS.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true }).map((name) => join(folder, String(name))),
  ).filter((path) => statSync(join(root, path)).isFile());
}

module.exports = { appSourceFiles };
