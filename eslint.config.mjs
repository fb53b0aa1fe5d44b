import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const VIEW_IMPORTS = ['app', 'components', 'hooks', 'store', 'constants', 'rules', 'types'];
const MAY_IMPORT = {
  types: [],
  rules: ['types'],
  constants: [],
  services: ['rules', 'types'],
  store: ['services', 'constants', 'rules', 'types'],
  hooks: ['store', 'services', 'constants', 'rules', 'types'],
  components: VIEW_IMPORTS,
  app: VIEW_IMPORTS,
  server: ['rules', 'types'],
};
const REACT_FREE = ['types', 'rules', 'services', 'server'];

const layerRules = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: REACT_FREE.includes(folder) ? ['react'] : [],
        patterns: [
          {
            group: [...Object.keys(MAY_IMPORT), 'tests', 'scripts']
              .filter((other) => other !== folder && !allowed.includes(other))
              .map((other) => `@/${other}/*`),
            message: `${folder}/ may import only: ${allowed.join(', ') || 'itself'}.`,
          },
          { group: ['../*'], message: 'Use the @/ alias, so that the folder rules apply.' },
          { group: ['@react-navigation/*'], message: 'Navigation is expo-router alone.' },
        ],
      },
    ],
  },
}));

export default typescript.config(
  { ignores: ['**/dist', 'data', '.cache', '**/.expo', 'android', 'ios', 'expo-env.d.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  {
    files: Object.keys(MAY_IMPORT).map((folder) => `${folder}/**`),
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['**/*.js', 'tests/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['tests/**'], rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  ...layerRules,
);
