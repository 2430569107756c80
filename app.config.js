const path = require('node:path');

const palette = require('./src/components/ui/palette.json');
const { version } = require('./src/lib/version.json');

const APPLICATION_ID = 'app.grandstamp';
const BRAND_COLOR = palette.light['cover-start'];
const PHOTOS_PERMISSION =
  'Grandstamp checks the dates and places of your photos, on this phone, to find games you went to. Nothing is uploaded unless you attach it.';

function resolveAsset(name) {
  return path.join(__dirname, 'assets', name);
}

module.exports = ({ projectRoot }) => {
  const getAssetPath = (name) => path.relative(projectRoot, resolveAsset(name));
  return {
    name: 'Grandstamp',
    slug: 'grandstamp',
    scheme: 'grandstamp',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      // A restored backup would contain a sign-in token and replay an outdated outbox.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: getAssetPath('mark.png'), backgroundColor: BRAND_COLOR },
      blockedPermissions: [
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { favicon: getAssetPath('icon.png') },
    plugins: [
      [
        'expo-splash-screen',
        { image: getAssetPath('mark.png'), imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
      [
        'expo-image-picker',
        { photosPermission: PHOTOS_PERMISSION, cameraPermission: false, microphonePermission: false },
      ],
      [
        'expo-media-library',
        {
          photosPermission: PHOTOS_PERMISSION,
          savePhotosPermission: false,
          isAccessMediaLocationEnabled: true,
          preventAutomaticLimitedAccessAlert: true,
          granularPermissions: ['photo'],
        },
      ],
    ],
  };
};
