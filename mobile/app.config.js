/** A build's settings come from the environment, and reach the app through expo-constants. */
function webAddress(name) {
  const value = process.env[name]?.trim();
  if (!value) return undefined;
  if (!/^https?:\/\//.test(value) || !URL.canParse(value)) {
    throw new Error(`${name} must be an address that starts with https:// or http://`);
  }
  return value.replace(/\/+$/, '');
}

module.exports = ({ config }) => ({
  ...config,
  extra: { ...config.extra, apiUrl: webAddress('API_URL'), sentryDsn: webAddress('SENTRY_DSN') },
});
