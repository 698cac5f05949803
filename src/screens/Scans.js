import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Header from '../components/Header.js';
import Notice from '../components/Notice.js';
import EmptyLibrary from '../components/scans/EmptyLibrary.js';
import NoSearchResults from '../components/scans/NoSearchResults.js';
import SearchField from '../components/scans/SearchField.js';
import SheetList from '../components/scans/SheetList.js';
import { useSheetActions } from '../components/scans/useSheetActions.js';
import { useToast } from '../components/ToastContext.js';
import { useSheetRepository, useSheets } from '../state/LibraryContext.js';
import { useScan } from '../state/scan/ScanContext.js';
import { useSettings } from '../state/SettingsContext.js';
import { contentColumn, spacing } from '../styles/theme.js';
import { formatCount } from '../utilities/formatCount.js';
import { createSheetSearch } from '../utilities/sheetSearch.js';

/** Returns `[query, setQuery]`. A new sheet clears the query, which might otherwise hide it. */
function useSearchQuery(sheetCount) {
    const [query, setQuery] = useState('');
    const [previousSheetCount, setPreviousSheetCount] = useState(sheetCount);
    if (sheetCount !== previousSheetCount) {
        setPreviousSheetCount(sheetCount);
        if (sheetCount > previousSheetCount) setQuery('');
    }
    return [query, setQuery];
}

export default function Scans({ navigation }) {
    const repository = useSheetRepository();
    const sheets = useSheets();
    const { settings } = useSettings();
    const { startScan } = useScan();
    const { showToast } = useToast();
    const [query, setQuery] = useSearchQuery(sheets.length);
    const searchSheets = useMemo(() => createSheetSearch(sheets), [sheets]);
    const matchingSheets = useMemo(() => searchSheets(query), [searchSheets, query]);
    const unreadableCount = repository.getUnreadableCount();

    const openSheet = useCallback(
        ({ id: sheetId, status, imagePaths }) => {
            // The first tap of a double tap has already moved the focus.
            if (!navigation.isFocused()) return;
            if (status === 'ready') navigation.navigate('Editor', { sheetId });
            else if (status === 'processing') showToast('This scan is still being read.');
            else if (imagePaths.length > 0) navigation.navigate('Processing', { sheetId });
            else showToast('The photo wasn’t kept, so this scan can’t be read again.');
        },
        [navigation, showToast],
    );
    const actions = useSheetActions({ repository, onOpen: openSheet });

    function renderContent() {
        if (sheets.length === 0) return <EmptyLibrary onNewScan={() => startScan()} />;
        if (matchingSheets.length === 0) {
            return <NoSearchResults query={query} onClear={() => setQuery('')} />;
        }
        return (
            <SheetList
                sheets={matchingSheets}
                threshold={settings.threshold}
                actions={actions}
                onNewScan={() => startScan()}
            />
        );
    }

    return (
        <View style={styles.screen}>
            <Header title="Scans" isLarge>
                {sheets.length > 0 && <SearchField value={query} onChange={setQuery} />}
            </Header>
            {unreadableCount > 0 && (
                <View style={styles.notice}>
                    <Notice
                        title={`${formatCount(unreadableCount, 'scan')} can’t be opened`}
                        message="Nothing has been deleted. Updating Gridlift may help."
                    />
                </View>
            )}
            {renderContent()}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    notice: { ...contentColumn, padding: spacing.lg, paddingBottom: 0 },
});
