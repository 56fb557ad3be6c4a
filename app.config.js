/** Extends app.json, the release configuration: a development build must reach Metro. */
module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'development') return config;

  const blockedPermissions = config.android.blockedPermissions.filter(
    (permission) => permission !== 'android.permission.INTERNET',
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
};
