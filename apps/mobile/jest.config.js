const { transformIgnorePatterns, transform } = require("jest-expo/jest-preset");

// These ship code that Babel must see.
const TRANSFORMED = "@gorhom|@shopify|lucide-react-native|country-to-currency";

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    resolver: "react-native-reanimated/jest/resolver",
    // Phones run the sheet from its source. The worklets of its CommonJS build capture all of React Native.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${TRANSFORMED}|`),
    ),
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/setup.js"],
  })),
};
