/** Returns the API's origin: `EXPO_PUBLIC_API_URL`, or the origin that served the app. */
export function getApiUrl(): string {
  return new URL(process.env.EXPO_PUBLIC_API_URL || window.location.href).origin;
}
