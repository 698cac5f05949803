import { File } from 'expo-file-system';
import { deleteExports, writeExport } from '../../src/api/exportFiles.js';
import { mockModificationTime, resetFileSystem } from './fileSystemSupport.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x61);
const HOUR_MS = 3_600_000;

beforeEach(resetFileSystem);

test('writeExport writes the bytes unchanged', async () => {
    const uri = await writeExport('Prices.csv', BYTES);
    expect([...(await new File(uri).bytes())]).toEqual([...BYTES]);
});

test.each(['Q1 100% #2.csv', '価格表.xlsx', 'a%20b.csv'])('the file is named %s', async (name) => {
    expect(new File(await writeExport(name, BYTES)).name).toBe(name);
});

test('the URI has no character that java.net.URI rejects', async () => {
    expect(await writeExport('a [b] ^{c}|.csv', BYTES)).not.toMatch(/[ [\]^{}|]/);
});

test('a second export of the same name does not overwrite the first', async () => {
    const firstUri = await writeExport('Prices.csv', BYTES);
    await writeExport('Prices.csv', Uint8Array.of(1));
    expect(new File(firstUri).size).toBe(BYTES.length);
});

test('writeExport rejects when the write is truncated', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {});
    await expect(writeExport('Prices.csv', BYTES)).rejects.toThrow('of 4 bytes');
});

test.each([
    { ageMs: 2 * HOUR_MS, minAgeMs: HOUR_MS, isRetained: false },
    { ageMs: HOUR_MS / 2, minAgeMs: HOUR_MS, isRetained: true },
    { ageMs: 0, minAgeMs: 0, isRetained: false },
    { ageMs: -HOUR_MS, minAgeMs: 0, isRetained: false },
])(
    'an export aged $ageMs ms is retained with minAgeMs $minAgeMs: $isRetained',
    async ({ ageMs, minAgeMs, isRetained }) => {
        const uri = await writeExport('Prices.csv', BYTES);
        mockModificationTime(Date.now() - ageMs);
        await deleteExports({ minAgeMs });
        expect(new File(uri).exists).toBe(isRetained);
    },
);

test('deleteExports succeeds before the first export', async () => {
    await expect(deleteExports({ minAgeMs: 0 })).resolves.toBeUndefined();
});
