function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/app", "<rootDir>/test"],
    testMatch: ["<rootDir>/src/**/__tests__/*.test.ts?(x)"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      // nock intercepts Node's HTTP module, which only this build of axios uses.
      "^axios$": require.resolve("axios"),
    },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace("(?!(", "(?!(@shopify|@gorhom|nativewind|"),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
