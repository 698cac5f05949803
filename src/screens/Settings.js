import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import { DELIMITER_OPTIONS, FORMAT_OPTIONS } from '../components/export/exportOptions.js';
import Header from '../components/Header.js';
import Notice from '../components/Notice.js';
import OptionRow from '../components/settings/OptionRow.js';
import SettingsGroup from '../components/settings/SettingsGroup.js';
import SettingsRow, { settingsRowStyle } from '../components/settings/SettingsRow.js';
import ThresholdRow from '../components/settings/ThresholdRow.js';
import SwitchRow from '../components/SwitchRow.js';
import { useToast } from '../components/ToastContext.js';
import { useDeleteConfirmation } from '../components/useDeleteConfirmation.js';
import { useErrorDialog } from '../components/useErrorDialog.js';
import { useSheetRepository, useSheets } from '../state/LibraryContext.js';
import { useServices } from '../state/ServicesContext.js';
import { useSettings } from '../state/SettingsContext.js';
import { useLanguages } from '../state/useLanguages.js';
import { contentColumn, spacing } from '../styles/theme.js';
import { formatCount } from '../utilities/formatCount.js';

export default function Settings() {
    const { system } = useServices();
    const { settings, updateSettings } = useSettings();
    const repository = useSheetRepository();
    const sheets = useSheets();
    const languageOptions = listLanguageOptions(useLanguages());
    const { showToast } = useToast();
    const confirmDeletion = useDeleteConfirmation();
    const showError = useErrorDialog();
    const scanCount = sheets.length + repository.getUnreadableCount();

    const saveSettings = (changes) => updateSettings(changes).catch(showError);

    async function stopKeepingImages() {
        const photoCount = sheets.reduce((count, sheet) => count + sheet.imagePaths.length, 0);
        const isConfirmed =
            photoCount === 0 ||
            (await confirmDeletion({
                title: `Delete ${formatCount(photoCount, 'photo')}?`,
                message: 'Your tables stay, but you can no longer compare them with their photos.',
                label: 'Delete photos',
            }));
        if (!isConfirmed) return;
        await updateSettings({ keepImages: false });
        await repository.deleteAllImages();
    }

    async function deleteAllScans() {
        const isConfirmed = await confirmDeletion({
            title: 'Delete all scans?',
            message: `${formatCount(scanCount, 'scan')} will be removed from this phone. This can’t be undone.`,
            label: 'Delete all',
        });
        if (!isConfirmed) return;
        await repository.deleteAllSheets();
        showToast('All scans deleted');
    }

    return (
        <View style={styles.screen}>
            <Header title="Settings" isLarge />
            <ScrollView contentContainerStyle={styles.content}>
                <SettingsGroup title="Export">
                    <OptionRow
                        label="Default format"
                        options={FORMAT_OPTIONS}
                        value={settings.exportFormat}
                        onChange={(exportFormat) => saveSettings({ exportFormat })}
                    />
                    <OptionRow
                        label="CSV delimiter"
                        options={DELIMITER_OPTIONS}
                        value={settings.delimiter}
                        onChange={(delimiter) => saveSettings({ delimiter })}
                    />
                </SettingsGroup>
                <SettingsGroup title="Reading">
                    <OptionRow
                        label="Language"
                        options={languageOptions}
                        value={settings.language}
                        onChange={(language) => saveSettings({ language })}
                    />
                    <ThresholdRow
                        value={settings.threshold}
                        onChange={(threshold) => saveSettings({ threshold })}
                    />
                </SettingsGroup>
                <SettingsGroup title="Storage">
                    <SwitchRow
                        label="Keep original photos"
                        description={
                            settings.keepImages ? undefined : 'Deleted when you leave the editor.'
                        }
                        value={settings.keepImages}
                        onChange={(keepImages) =>
                            keepImages
                                ? saveSettings({ keepImages })
                                : stopKeepingImages().catch(showError)
                        }
                        style={settingsRowStyle}
                    />
                    <SettingsRow
                        label="Delete all scans"
                        isDestructive
                        disabled={scanCount === 0}
                        onPress={() => deleteAllScans().catch(showError)}
                    />
                </SettingsGroup>
                <Notice
                    icon="shield-check-outline"
                    title="All processing stays on your phone."
                    message="No account, no upload, no analytics."
                />
                <AppText variant="detail" color="textMuted" style={styles.footnote}>
                    Scans are left out of phone backups, so export the ones you want to keep.
                </AppText>
                <AppText variant="detail" color="textMuted" style={styles.footnote}>
                    Gridlift {system.getAppVersion()}
                </AppText>
            </ScrollView>
        </View>
    );
}

function listLanguageOptions({ languages, error }) {
    return [
        {
            value: 'auto',
            label: 'Automatic',
            description: error ? 'The other languages couldn’t be loaded.' : undefined,
        },
        ...languages.map(({ code, name }) => ({ value: code, label: name })),
    ];
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { ...contentColumn, gap: spacing.lg, padding: spacing.lg },
    footnote: { textAlign: 'center' },
});
