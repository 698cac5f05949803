const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds a file that no standard mod covers. `relativePath` is relative to the android directory. */
module.exports = function withAndroidFile(config, relativePath, contents) {
    return withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const filePath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
            await mkdir(path.dirname(filePath), { recursive: true });
            await writeFile(filePath, contents);
            return modConfig;
        },
    ]);
};
