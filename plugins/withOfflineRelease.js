const withAndroidFile = require('./withAndroidFile.js');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the INTERNET permission from Android release builds, so that ML Kit cannot upload its
 * metrics. `android.blockedPermissions` would also affect debug builds, which must reach Metro.
 */
module.exports = function withOfflineRelease(config) {
    return withAndroidFile(config, 'app/src/release/AndroidManifest.xml', RELEASE_MANIFEST);
};
