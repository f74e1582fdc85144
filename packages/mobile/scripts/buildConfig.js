// The settings that ship inside the app's bundle. index.js imports the output.
const fs = require('node:fs');
const path = require('node:path');

const ENV_FILE_PATH = path.resolve(__dirname, '../../../.env');
const OUTPUT_PATH = path.resolve(__dirname, '../build-config.json');

function readBuildConfig(environment) {
  const { APP_API_URL, API_PORT, MAPBOX_TOKEN } = environment;
  const apiUrl = APP_API_URL?.trim() || `http://localhost:${API_PORT || 8000}`;
  const mapboxToken = MAPBOX_TOKEN?.trim() || null;
  if (!/^https?:\/\/./.test(apiUrl)) {
    throw new Error(
      `APP_API_URL must start with https:// or http://, got ${apiUrl}`
    );
  }
  if (mapboxToken && !mapboxToken.startsWith('pk.')) {
    throw new Error(
      'MAPBOX_TOKEN ships in the app, so it must be a public "pk." token'
    );
  }
  return { apiUrl, mapboxToken };
}

function checkReleaseConfig({ apiUrl }) {
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `APP_API_URL must use https:// in a release build, got ${apiUrl}`
    );
  }
}

/** Reads the environment, then the repository's .env, and returns the result. */
function writeBuildConfig() {
  if (fs.existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  const buildConfig = readBuildConfig(process.env);
  fs.writeFileSync(OUTPUT_PATH, JSON.stringify(buildConfig));
  return buildConfig;
}

module.exports = { checkReleaseConfig, readBuildConfig, writeBuildConfig };
