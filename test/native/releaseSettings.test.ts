jest.mock('../../App', () => () => null);
jest.mock('react-native-keychain', () => ({}));

const VALID_CONFIG = { projectId: 'school', appId: '1:1:web:1', apiKey: 'key' };

const loadReleaseEntry = appConfig => {
  jest.resetModules();
  jest.doMock('../../firebase.app.json', () => appConfig);
  require('../../index');
};

test.each([
  ['projectId, appId, apiKey', {}],
  ['projectId, appId, apiKey', { projectId: '', appId: '', apiKey: '' }],
  ['apiKey', { ...VALID_CONFIG, apiKey: '  ' }],
  ['projectId', { ...VALID_CONFIG, projectId: null }],
])('the release entry throws and names %s for %j', (missingKeys, appConfig) => {
  expect(() => loadReleaseEntry(appConfig)).toThrow(
    `set ${missingKeys} in firebase.app.json`,
  );
});
