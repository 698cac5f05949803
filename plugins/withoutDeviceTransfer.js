const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile.js');

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `        <exclude domain="${domain}" path="." />`)
    .join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${EXCLUSIONS}
    </cloud-backup>
    <device-transfer>
${EXCLUSIONS}
    </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone; these rules do. */
module.exports = function withoutDeviceTransfer(config) {
    const rulesPath = `app/src/main/res/xml/${RESOURCE_NAME}.xml`;
    return withAndroidManifest(withAndroidFile(config, rulesPath, RULES), (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
        return modConfig;
    });
};
