// Builds both release bundles, compiles them with Hermes, and fails if either
// holds preview or test code. Needs no platform SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { writeBuildConfig } = require('./buildConfig');

const APP_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build', 'bundles');
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEV_MODULE_PATTERN =
  /^(dev|test|e2e)[\\/]|node_modules[\\/](react-dom|react-native-web|maplibre-gl)[\\/]/;

function resolvePackageFile(packageName, ...segments) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

function buildBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      resolvePackageFile('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, APP_API_URL: 'https://largo.invalid' },
      stdio: 'inherit',
    }
  );
}

function checkModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources
    .map(source => path.relative(APP_DIRECTORY, source))
    .filter(source => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) {
    throw new Error(
      `${bundlePath} holds development modules: ${devModules.join(', ')}`
    );
  }
}

function compileBundle(bundlePath) {
  execFileSync(
    resolvePackageFile(
      'hermes-compiler',
      'hermesc',
      HERMES_BINARIES[process.platform]
    ),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' }
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
try {
  for (const platform of ['ios', 'android']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
    buildBundle(platform, bundlePath);
    checkModules(bundlePath);
    compileBundle(bundlePath);
    console.log(`${platform}: compiled, with no development modules`);
  }
} finally {
  // A running Metro server would otherwise keep the placeholder API address.
  writeBuildConfig();
}
