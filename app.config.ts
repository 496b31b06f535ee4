import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Passes app.json through, after refusing an API address that a release build could never reach. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, received ${apiUrl}`);
  }
  return config;
}
