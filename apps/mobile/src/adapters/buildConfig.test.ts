import Constants from 'expo-constants';

import { getAppConfig } from './buildConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

it('prefers the configured API URL, without its trailing slash', () => {
  Constants.expoConfig = { hostUri: '192.168.1.7:8081', extra: { apiUrl: 'https://a.example/' } };

  expect(getAppConfig().apiUrl).toBe('https://a.example');
});

it('finds the API on the computer that serves a development build', () => {
  Constants.expoConfig = { hostUri: '192.168.1.7:8081', extra: { developmentApiPort: 3000 } };

  expect(getAppConfig().apiUrl).toBe('http://192.168.1.7:3000');
});

it('names the missing variable in a build without an API URL', () => {
  Constants.expoConfig = { extra: {} };

  expect(getAppConfig).toThrow('API_URL');
});
