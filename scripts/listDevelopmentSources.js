const path = require('node:path');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];

function isDevelopmentFile(relativePath) {
  const [topDirectory] = relativePath.split(path.sep);
  return DEVELOPMENT_DIRECTORIES.includes(topDirectory) || relativePath.endsWith('.test.js');
}

/** Returns the source map's `sources` that must not ship, relative to `projectDirectory`. */
function listDevelopmentSources(sources, projectDirectory) {
  return sources
    .map(source => path.relative(projectDirectory, path.resolve(projectDirectory, source)))
    .filter(isDevelopmentFile);
}

module.exports = { listDevelopmentSources };
