/** Built into the phone app. */
export const serverUrl = String(process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
