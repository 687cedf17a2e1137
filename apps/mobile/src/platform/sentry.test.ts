import { init } from '@sentry/react-native';
import { Platform } from 'react-native';
import { startSentry } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test("a browser event keeps its script frames and loses the page's URL", () => {
  jest.replaceProperty(Platform, 'OS', 'web');
  startSentry('https://key@sentry.test/1');
  const scriptFrame = { filename: 'app:///startup-3ba1a2ae.js', lineno: 57 };
  const event = init.mock.lastCall[0].beforeSend({
    request: { url: 'https://api.test/claim/secret-token' },
    exception: {
      values: [{ stacktrace: { frames: [{ filename: 'app:///secret-token' }, scriptFrame] } }, {}],
    },
  });
  expect(event).toEqual({ exception: { values: [{ stacktrace: { frames: [scriptFrame] } }, {}] } });
});
