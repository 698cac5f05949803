const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Maps each directory of src/ to the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
    screens: ['components', 'state', 'export', 'sheet', 'styles', 'utilities'],
    components: ['sheet', 'styles', 'utilities'],
    state: ['storage', 'grid', 'export', 'sheet', 'utilities'],
    storage: ['sheet'],
    grid: ['sheet'],
    export: ['sheet'],
    api: ['sheet', 'utilities'],
    utilities: ['sheet'],
    sheet: [],
    styles: [],
};
const APP_FILES = ['index.js', 'App.js', 'src/**', 'modules/**'];
const PURE_FILES = ['src/{grid,sheet,export,storage,utilities}/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_PROPERTIES = ['downloadFileAsync', 'downloadAsync', 'uploadAsync', 'sendBeacon'];
const NETWORK_MESSAGE = 'The app makes no network requests.';
const NETWORK_IMPORTS = [{ name: 'expo/fetch', message: NETWORK_MESSAGE }];

const importZones = [
    ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
        target: `./src/${directory}`,
        from: './src',
        except: [directory, ...allowedDirectories].map((name) => `./${name}`),
    })),
    { target: './App.js', from: './src/api', message: 'App receives services as a prop.' },
    { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './bench'] },
];

module.exports = defineConfig([
    globalIgnores(['ios', 'android', '**/dist', '**/.expo', 'dev/public/tesseract']),
    expoConfig,
    {
        rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
    },
    {
        files: APP_FILES,
        rules: {
            'no-console': 'error',
            'no-restricted-globals': [
                'error',
                ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
            ],
            'no-restricted-properties': [
                'error',
                ...[...NETWORK_GLOBALS, ...NETWORK_PROPERTIES].map((property) => ({
                    property,
                    message: NETWORK_MESSAGE,
                })),
            ],
            'no-restricted-imports': ['error', { paths: NETWORK_IMPORTS }],
        },
    },
    {
        files: PURE_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^@?(react|expo)',
                            message: 'This directory must run under plain Node.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['*.config.js', '{bench,dev,plugins,scripts,test}/**'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['test/**'],
        languageOptions: { globals: globals.jest },
    },
]);
