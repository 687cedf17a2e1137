/** Returns the API's origin, which a phone build takes from `EXPO_PUBLIC_API_URL`. */
export function getApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL is not set, expected the origin of the API');
  return new URL(url).origin;
}
