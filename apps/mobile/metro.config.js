const { getDefaultConfig } = require('expo/metro-config');

// This project bundles only the production entry. dev/ has its own configuration.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!/^https:\/\/\S*[^\s/]$/.test(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL="${apiUrl}" must be an https URL without a trailing slash`);
}

module.exports = getDefaultConfig(__dirname);
