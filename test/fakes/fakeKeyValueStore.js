/**
 * Returns an in-memory AsyncStorage. `entries` is the Map behind it. Set `isFull` to reject every
 * setItem, or `isUnreadable` to reject every read.
 */
export function createFakeKeyValueStore(initialEntries = {}) {
    function assertReadable() {
        if (store.isUnreadable) throw new Error('The key-value store is unreadable.');
    }

    const entries = new Map(Object.entries(initialEntries));
    const store = {
        entries,
        isFull: false,
        isUnreadable: false,
        async getItem(key) {
            assertReadable();
            return entries.get(key) ?? null;
        },
        async multiGet(keys) {
            assertReadable();
            return keys.map((key) => [key, entries.get(key) ?? null]);
        },
        async getAllKeys() {
            assertReadable();
            return Array.from(entries.keys());
        },
        async setItem(key, value) {
            if (store.isFull) throw new Error('The key-value store is full.');
            entries.set(key, value);
        },
        async removeItem(key) {
            entries.delete(key);
        },
    };
    return store;
}
