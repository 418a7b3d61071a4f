// Builds each platform's release bundle and Hermes bytecode into build/bundles/<platform>/.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { listDevelopmentSources } = require('./listDevelopmentSources');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(executablePath, programArguments) {
  execFileSync(executablePath, programArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function resolvePackageFile(packageName, ...segments) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), ...segments);
}

function bundleJavaScript({ platform, bundlePath, sourceMapPath }) {
  runProgram(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = listDevelopmentSources(sources, PROJECT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = resolvePackageFile('hermes-compiler', 'hermesc', HERMESC_PATHS[process.platform]);
  // -w silences the warnings about globals that React Native defines at run time.
  runProgram(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

function buildPlatform(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  bundleJavaScript({ platform, bundlePath, sourceMapPath });
  assertNoDevelopmentSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes} MB`);
}

PLATFORMS.forEach(buildPlatform);
