import Constants from 'expo-constants';

/** Returns the API's origin, which a phone build takes from `EXPO_PUBLIC_API_URL`. */
export function getApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL is not set, expected the origin of the API');
  const { origin } = new URL(url);
  // `hostUri` exists only in development, where `localhost` means the computer that runs Metro.
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return metroHost ? origin.replace('//localhost', `//${metroHost}`) : origin;
}
