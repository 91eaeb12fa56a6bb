const shared = {
    preset: '@react-native/jest-preset',
    // These packages ship only ES modules or untranspiled source.
    transformIgnorePatterns: ['node_modules/(?!.*(react-native|@rneui|@shopify|uuid|immer|react-redux|@reduxjs))'],
};

module.exports = {
    testTimeout: 180_000,
    projects: [
        {...shared, displayName: 'devices', testMatch: ['<rootDir>/__tests__/devices/**/*.test.ts?(x)']},
        {
            ...shared,
            displayName: 'screens',
            testMatch: ['<rootDir>/__tests__/screens/**/*.test.ts?(x)'],
            resolver: '<rootDir>/__tests__/support/resolver.js',
            setupFiles: ['<rootDir>/__tests__/support/nativeLibraries.js'],
        },
    ],
};
