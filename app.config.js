const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Extends app.json. Google's iOS sign-in returns to the app through its reversed client id as a URL scheme. */
module.exports = ({ config }) => {
  if (!googleIosClientId) return config;
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [...config.plugins, ['@react-native-google-signin/google-signin', { iosUrlScheme }]],
  };
};
