const { listDevelopmentSources } = require('./listDevelopmentSources');

const PROJECT_DIRECTORY = '/home/dev/lapcrown';

test.each([
  'dev/services/sqlJs.js',
  'test/builders.js',
  'e2e/support/app.js',
  'bench/run.js',
  'src/domain/lapTime.test.js',
])('listDevelopmentSources lists %s', relativePath => {
  const sources = [`${PROJECT_DIRECTORY}/${relativePath}`];

  expect(listDevelopmentSources(sources, PROJECT_DIRECTORY)).toEqual([relativePath]);
});

test('listDevelopmentSources matches directory names only at the project root', () => {
  const sources = [
    '__prelude__',
    `${PROJECT_DIRECTORY}/index.js`,
    `${PROJECT_DIRECTORY}/node_modules/library/dev/index.js`,
  ];

  expect(listDevelopmentSources(sources, PROJECT_DIRECTORY)).toEqual([]);
});
