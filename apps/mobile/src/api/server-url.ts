const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!configuredUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was built');

export const serverUrl = configuredUrl.replace(/\/$/, '');
