module.exports = {
    testTimeout: 30000,
    projects: [
        {
            displayName: 'core',
            testEnvironment: 'node',
            testMatch: [
                '<rootDir>/test/{grid,sheet,export,storage,styles,utilities,bench,plugins}/**/*.test.js',
            ],
            transform: { '\\.m?js$': 'babel-jest' },
        },
        {
            displayName: 'app',
            preset: 'jest-expo',
            resolver: 'react-native-worklets/jest/resolver.js',
            testMatch: ['<rootDir>/test/{acceptance,api,components,state}/**/*.test.js'],
            // Metro follows the package's react-native field here; its CommonJS build has no worklets.
            moduleNameMapper: {
                '^react-native-gesture-handler/ReanimatedSwipeable$':
                    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
            },
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
        },
    ],
};
