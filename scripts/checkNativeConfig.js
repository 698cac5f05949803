// Generates the native projects in a temporary copy and checks linking, sharing and privacy.
import { cpSync, existsSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import {
    createTemporaryDirectory,
    findFiles,
    PROJECT_ROOT,
    readJson,
    readText,
    reportCheck,
    reportListCheck,
    runExpoTool,
} from './checkSupport.js';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
/** Granted without a prompt, and unable to read or send the user's data. */
const HARMLESS_PERMISSIONS = [
    'android.permission.VIBRATE',
    'android.permission.ACCESS_NETWORK_STATE',
];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
/** A build phase of expo-dev-client strips the local network description from release builds. */
const IOS_USAGE_KEYS = ['Camera', 'PhotoLibrary', 'LocalNetwork'].map(
    (name) => `NS${name}UsageDescription`,
);
const APP_GROUP = `group.${readJson(PROJECT_ROOT, 'app.json').expo.ios.bundleIdentifier}`;

function generateNativeProjects() {
    const directory = createTemporaryDirectory();
    for (const name of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    runExpoTool('expo', ['prebuild', '--no-install'], directory);
    return directory;
}

const projectDirectory = generateNativeProjects();

function runAutolinking(command, platform) {
    const toolArguments = [command, '--platform', platform, '--json'];
    return JSON.parse(runExpoTool('expo-modules-autolinking', toolArguments, projectDirectory));
}

function readXml(...pathSegments) {
    return configPlugins.XML.parseXMLAsync(readText(...pathSegments));
}

function getAttributeValues(elements, attributeName) {
    return (elements ?? []).map((element) => element.$[attributeName]);
}

/** Autolinking silently omits a module without a podspec or build.gradle. */
function checkLocalModules(platform, linkedModules, sourceSuffix) {
    const linkedNames = linkedModules.map(({ packageName }) => packageName);
    for (const name of readdirSync(path.join(projectDirectory, 'modules'))) {
        const directory = path.join(projectDirectory, 'modules', name);
        const sourcePaths = findFiles(directory, `Module${sourceSuffix}`);
        if (sourcePaths.length === 0) {
            continue;
        }
        const classNames = readJson(directory, 'expo-module.config.json')[platform]?.modules ?? [];
        const hasSourceFile = (className) =>
            sourcePaths.some((sourcePath) =>
                sourcePath.endsWith(`/${className.replaceAll('.', '/')}${sourceSuffix}`),
            );
        reportCheck(`${platform}: ${name} is linked`, linkedNames.includes(name));
        reportCheck(
            `${platform}: ${name} registers its class`,
            classNames.length === sourcePaths.length && classNames.every(hasSourceFile),
        );
    }
}

function findLibraryManifests(expoModules) {
    const { dependencies } = runAutolinking('react-native-config', 'android');
    const sourceDirectories = [
        ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
        ...Object.values(dependencies).flatMap(
            ({ platforms }) => platforms.android?.sourceDir ?? [],
        ),
    ];
    return sourceDirectories
        .flatMap((directory) =>
            ['main', 'release'].map((sourceSet) =>
                path.join(directory, 'src', sourceSet, 'AndroidManifest.xml'),
            ),
        )
        .filter(existsSync);
}

async function readPermissionElements(manifestPaths) {
    const documents = await Promise.all(manifestPaths.map((manifestPath) => readXml(manifestPath)));
    return documents.flatMap(({ manifest }) => [
        ...(manifest['uses-permission'] ?? []),
        ...(manifest['uses-permission-sdk-23'] ?? []),
    ]);
}

/** Merges permissions as Gradle does: the union of all manifests, less those the app removes. */
async function getMergedPermissions(sourceSets, libraryManifestPaths) {
    const appElements = await readPermissionElements(
        sourceSets.map((name) =>
            path.join(projectDirectory, 'android/app/src', name, 'AndroidManifest.xml'),
        ),
    );
    const allElements = [...appElements, ...(await readPermissionElements(libraryManifestPaths))];
    const removals = appElements.filter((element) => element.$['tools:node'] === 'remove');
    const removedNames = getAttributeValues(removals, 'android:name');
    const names = new Set(getAttributeValues(allElements, 'android:name'));
    return [...names].filter((name) => !removedNames.includes(name));
}

async function checkAndroidPermissions(expoModules) {
    const libraryManifestPaths = findLibraryManifests(expoModules);
    const releasePermissions = await getMergedPermissions(
        ['main', 'release'],
        libraryManifestPaths,
    );
    reportListCheck(
        `android: release permissions, with ${libraryManifestPaths.length} library manifests`,
        releasePermissions.filter((name) => !HARMLESS_PERMISSIONS.includes(name)),
        ['android.permission.CAMERA'],
    );
    const debugPermissions = await getMergedPermissions(['main', 'debug'], libraryManifestPaths);
    reportCheck(
        'android: debug builds can reach Metro',
        debugPermissions.includes('android.permission.INTERNET'),
    );
}

async function checkAndroidBackup(application) {
    reportCheck('android: backup is off', application.$['android:allowBackup'] === 'false');
    const rulesResource = application.$['android:dataExtractionRules'];
    reportCheck('android: data extraction rules are declared', rulesResource !== undefined);
    if (rulesResource === undefined) {
        return;
    }
    const rulesPath = `android/app/src/main/res/${rulesResource.slice('@'.length)}.xml`;
    const rules = (await readXml(projectDirectory, rulesPath))['data-extraction-rules'];
    for (const section of ['cloud-backup', 'device-transfer']) {
        const domains = getAttributeValues(rules[section]?.[0].exclude, 'domain');
        reportListCheck(`android: ${section} excludes all app data`, domains, BACKUP_DOMAINS);
    }
}

function checkAndroidSharing(application) {
    const dataElements = application.activity[0]['intent-filter']
        .filter(({ action }) => action[0].$['android:name'].includes('SEND'))
        .flatMap(({ data }) => data);
    const mimeTypes = getAttributeValues(dataElements, 'android:mimeType');
    reportListCheck('android: the share filter accepts images only', mimeTypes, ['image/*']);
    const [activityPath] = findFiles(path.join(projectDirectory, 'android'), 'MainActivity.kt');
    reportCheck(
        'android: MainActivity stores new shares',
        readText(activityPath).includes('ExpoShareIntentSingleton.intent = intent'),
    );
}

function checkAndroidBuildSettings() {
    const properties = readText(projectDirectory, 'android/gradle.properties');
    const { expo } = readJson(projectDirectory, 'package.json');
    reportCheck(
        'android: the AsyncStorage size limit is raised',
        /^AsyncStorage_db_size_in_MB=\d+$/m.test(properties),
    );
    // The prebuilt expo-camera ignores the property.
    reportCheck(
        'android: the barcode scanner is omitted',
        properties.includes('expo.camera.barcode-scanner-enabled=false') &&
            expo?.autolinking?.android?.buildFromSource?.includes('expo-camera') === true,
    );
}

function checkIosProject() {
    const iosDirectory = path.join(projectDirectory, 'ios');
    const appPlist = readText(iosDirectory, 'Gridlift/Info.plist');
    // An app built with the iOS 27 SDK crashes at launch without it.
    reportCheck('ios: the scene life cycle is on', appPlist.includes('UIApplicationSceneManifest'));
    const usageKeys = appPlist.match(/NS\w+UsageDescription/g) ?? [];
    reportListCheck('ios: usage descriptions', usageKeys, IOS_USAGE_KEYS);
    reportCheck(
        'ios: no key exposes the scans or adds them to backups',
        !/UIFileSharingEnabled|RCTAsyncStorageExcludeFromBackup/.test(appPlist),
    );

    const [extensionPlistPath] = findFiles(iosDirectory, 'ShareExtension-Info.plist');
    reportListCheck(
        'ios: the share extension accepts images only',
        readText(extensionPlistPath).match(/NSExtensionActivationSupports\w+/g) ?? [],
        ['NSExtensionActivationSupportsImageWithMaxCount'],
    );
    const entitlements = findFiles(iosDirectory, '.entitlements').map((file) => readText(file));
    reportCheck(
        'ios: the app and its extension share the App Group',
        entitlements.length === 2 && entitlements.every((text) => text.includes(APP_GROUP)),
    );
    reportCheck('ios: no iCloud entitlement', !/icloud|ubiquity/i.test(entitlements.join()));
}

const androidModules = runAutolinking('resolve', 'android').modules;
const { manifest } = await readXml(projectDirectory, 'android/app/src/main/AndroidManifest.xml');

checkLocalModules('android', androidModules, '.kt');
await checkAndroidPermissions(androidModules);
await checkAndroidBackup(manifest.application[0]);
checkAndroidSharing(manifest.application[0]);
checkAndroidBuildSettings();
checkLocalModules('apple', runAutolinking('resolve', 'apple').modules, '.swift');
checkIosProject();
