const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// These ship code that Babel must see.
const TRANSFORMED = "@gorhom|@shopify|lucide-react-native|country-to-currency";

const SCRIPTS = "\\.[jt]sx?$";

/** The preset's own, but that screens are loaded with `import()`, which Jest cannot run. */
function babelFor(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return [transformer, { ...options, plugins: ["dynamic-import-node"] }];
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: "100%",
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    resolver: "react-native-reanimated/jest/resolver",
    // Phones run the sheet from its source. The worklets of its CommonJS build capture all of React Native.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src" },
    transform: { [SCRIPTS]: babelFor(platform), "\\.mjs$": babelFor(platform) },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${TRANSFORMED}|`),
    ),
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/setup.js"],
  })),
};
