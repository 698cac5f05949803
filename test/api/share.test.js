import { Platform, Share } from 'react-native';
import FileShare from '../../modules/file-share/index.js';
import { share } from '../../src/api/share.js';

jest.mock('../../modules/file-share/index.js', () => ({ shareFile: jest.fn() }));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ contentUri: uri.replace('file://', 'content://provider') })),
}));

const URI = 'file:///cache/Prices.csv';

describe('on iOS', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    test('the file is shared by its URL', async () => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
        await share.shareFile(URI, 'text/csv');
        expect(Share.share).toHaveBeenLastCalledWith({ url: URI });
    });

    test.each([
        ['sharedAction', true],
        ['dismissedAction', false],
    ])('%s resolves to %s', async (action, isCompleted) => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action });
        expect(await share.shareFile(URI, 'text/csv')).toBe(isCompleted);
    });
});

describe('on Android', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

    test('the file is shared by its content URI', async () => {
        await share.shareFile(URI, 'text/csv');
        expect(FileShare.shareFile).toHaveBeenLastCalledWith(
            'content://provider/cache/Prices.csv',
            'text/csv',
        );
    });

    test.each([true, false])("the chooser's result %s is returned", async (isChosen) => {
        FileShare.shareFile.mockResolvedValue(isChosen);
        expect(await share.shareFile(URI, 'text/csv')).toBe(isChosen);
    });
});
