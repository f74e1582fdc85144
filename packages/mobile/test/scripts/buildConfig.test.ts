import { checkReleaseConfig, readBuildConfig } from '../../scripts/buildConfig';

it('treats empty settings as unset', () => {
  expect(readBuildConfig({ APP_API_URL: '', MAPBOX_TOKEN: ' ' })).toEqual({
    apiUrl: 'http://localhost:8000',
    mapboxToken: null,
  });
});

it("follows the development server's port", () => {
  expect(readBuildConfig({ API_PORT: '8100' }).apiUrl).toBe(
    'http://localhost:8100'
  );
});

it('refuses an API address with no scheme', () => {
  expect(() => readBuildConfig({ APP_API_URL: 'largo.invalid' })).toThrow(
    'APP_API_URL'
  );
});

it('refuses a secret Mapbox token', () => {
  expect(() => readBuildConfig({ MAPBOX_TOKEN: 'sk.test' })).toThrow(
    'MAPBOX_TOKEN'
  );
});

it('accepts only HTTPS in a release', () => {
  expect(() => checkReleaseConfig({ apiUrl: 'http://largo.invalid' })).toThrow(
    'https://'
  );
  expect(() =>
    checkReleaseConfig({ apiUrl: 'https://largo.invalid' })
  ).not.toThrow();
});
