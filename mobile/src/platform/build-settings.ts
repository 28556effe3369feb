import Constants from 'expo-constants';

/** What app.config.js fixed when the app was built. */
export const buildSettings: {
  appVersion: string | undefined;
  /** From `API_URL`, with no slash at the end. */
  apiUrl: string | undefined;
  /** From `SENTRY_DSN`. */
  sentryDsn: string | undefined;
} = {
  appVersion: Constants.expoConfig?.version,
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  sentryDsn: Constants.expoConfig?.extra?.sentryDsn,
};
