// Exports the production app for iOS and Android, and checks its size and its sources.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_MEGABYTES = { ios: 7.4, android: 8.4 };

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), "utf8"));
}

function checkPlatform(platform, { bundle, assets }) {
  const filePaths = [bundle, ...new Set(assets.map((asset) => asset.path))];
  const sizes = filePaths.map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size);
  const megabytes = sizes.reduce((sum, size) => sum + size) / 1e6;
  const devSources = readJson(`${bundle}.map`).sources.filter((source) =>
    /^\/?(dev|test|e2e)\//.test(source),
  );
  console.log(`${platform}: ${megabytes.toFixed(2)} MB (limit ${MAX_MEGABYTES[platform]} MB)`);
  if (devSources.length > 0) {
    console.error(`The ${platform} bundle holds development code: ${devSources.join(", ")}`);
  }
  return devSources.length === 0 && megabytes <= MAX_MEGABYTES[platform];
}

execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: ["ignore", "ignore", "inherit"],
});
const platforms = Object.entries(readJson("metadata.json").fileMetadata);
const results = platforms.map(([platform, files]) => checkPlatform(platform, files));
process.exitCode = results.every(Boolean) ? 0 : 1;
