const UNBUILT_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@formatjs",
  "@shopify/flash-list",
  "phosphor-react-native",
  "standard-navigation",
  "uuid",
];

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    testPathIgnorePatterns: platform === "ios" ? ["\\.android\\.test"] : [],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES.join("|")})`],
  })),
};
