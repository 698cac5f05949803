const KEY_VALUE_STORE_WRITES = ['setItem', 'removeItem'];
const FILE_WRITES = ['saveImage', 'deleteImage', 'clearImageCaches', 'deleteExports'];

/** Each fault maps a write's distance past the faulty one to { isApplied, isRejected }. */
export const FAULTS = {
    'an error': (distance) => ({ isApplied: distance > 0, isRejected: distance === 0 }),
    'an error after the write took effect': (distance) => ({
        isApplied: true,
        isRejected: distance === 0,
    }),
    // The operation runs on in memory, but nothing more reaches the device.
    'a kill': () => ({ isApplied: false, isRejected: true }),
};

/** Returns `device` behind a counter that applies `fault` from the write at `faultIndex` on. */
export function createFaultyDevice(device, fault) {
    let writeCount = 0;
    let faultIndex = Infinity;

    function interceptWrites(service, methodNames) {
        const intercept =
            (methodName) =>
            async (...parameters) => {
                const distance = writeCount++ - faultIndex;
                if (distance < 0) return service[methodName](...parameters);
                const { isApplied, isRejected } = fault(distance);
                const result = isApplied ? await service[methodName](...parameters) : undefined;
                if (isRejected) throw new Error(`Injected fault in ${methodName}.`);
                return result;
            };
        const methods = methodNames.map((methodName) => [methodName, intercept(methodName)]);
        return { ...service, ...Object.fromEntries(methods) };
    }

    return {
        keyValueStore: interceptWrites(device.keyValueStore, KEY_VALUE_STORE_WRITES),
        files: interceptWrites(device.files, FILE_WRITES),
        getWriteCount: () => writeCount,
        /** Restarts the count, and schedules the fault for the write at `index`. */
        scheduleFault(index) {
            writeCount = 0;
            faultIndex = index;
        },
    };
}
