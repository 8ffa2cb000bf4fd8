const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig } = require("eslint/config");

const PRODUCTION_FILES = ["index.ts", "app/**/*.tsx", "src/**/*.{ts,tsx}"];
const TEST_FILES = ["**/__tests__/**", "test/**"];

const restrictStrings = (pattern, message) =>
  ["Literal[value=", "TemplateElement[value.raw="].map((prefix) => ({
    selector: `${prefix}${pattern}]`,
    message,
  }));

const PHONE_SYNTAX_RULES = [
  ...restrictStrings(
    "/(^|\\s)-?(m[lr]|p[lr]|left|right|border-[lr]|rounded-[tb]?[lr])-[\\w[]/",
    "Use ms-, me-, ps-, pe-, start- or end-, which mirror in right-to-left languages.",
  ),
  {
    selector:
      "MemberExpression[property.name=/^(toSorted|formatToParts|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|supportedValuesOf|groupBy|withResolvers)$/]",
    message: "Hermes lacks this API.",
  },
];
const COLOR_RULES = restrictStrings("/#[0-9a-fA-F]{6}\\b|rgba?\\(/", "Use a theme color.");

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "test-results", "src/api/schema.d.ts"] },
  expoConfig,
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "no-nested-ternary": "error",
      "import/no-unresolved": ["error", { ignore: ["^@test/"] }],
      // TypeScript checks these, many times faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: [...PRODUCTION_FILES, "dev/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": ["error", { mode: "jsx-text-only" }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-syntax": ["error", ...PHONE_SYNTAX_RULES, ...COLOR_RULES],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "date-fns",
              message: "Import date-fns/<function>: Metro bundles the whole index.",
            },
          ],
          patterns: [
            {
              group: ["**/dev/**", "**/test/**", "@test/*"],
              message: "Pass stand-ins in from dev/index.tsx.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/theme/**"],
    rules: { "no-restricted-syntax": ["error", ...PHONE_SYNTAX_RULES] },
  },
  // A Playwright fixture destructures its first parameter and calls its second, `use`.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
]);
