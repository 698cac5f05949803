import { ImageManipulator } from 'expo-image-manipulator';
import * as fc from 'fast-check';
import { createImages } from '../../src/api/images.js';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const IMAGE = { uri: 'file:///cache/source.jpg', width: 4000, height: 3000 };
const RESULT_URI = 'file:///cache/ImageManipulator/result.jpg';
const ANALYSIS_SIZE = { width: 600, height: 450 };

/** Tracks the size through each transform and, like Android, throws on a crop outside the bitmap. */
function mockManipulator(initialSize) {
    let { width, height } = initialSize;
    const image = {
        saveAsync: jest.fn(async () => ({ uri: RESULT_URI, width, height, base64: '/9gA/9k=' })),
        release: jest.fn(),
    };
    const context = {
        rotate: jest.fn((degrees) => {
            [width, height] = degrees % 180 === 0 ? [width, height] : [height, width];
        }),
        crop: jest.fn((rectangle) => {
            const { originX, originY } = rectangle;
            const isInside =
                Math.min(originX, originY, rectangle.width - 1, rectangle.height - 1) >= 0 &&
                originX + rectangle.width <= width &&
                originY + rectangle.height <= height;
            if (!isInside) {
                throw new Error(`Crop rectangle is outside ${width} x ${height}`);
            }
            ({ width, height } = rectangle);
        }),
        resize: jest.fn((size) => ({ width, height } = size)),
        renderAsync: async () => ({ ...image, width, height }),
        release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
}

let dependencies;
let images;

beforeEach(() => {
    dependencies = {
        normaliseImage: jest.fn(),
        verifyJpeg: jest.fn(),
        deleteCachedImage: jest.fn(),
    };
    images = createImages(dependencies);
});

test('importImage limits the long edge to 4,000 pixels', async () => {
    await images.importImage('file:///photo.heic');
    expect(dependencies.normaliseImage).toHaveBeenCalledWith('file:///photo.heic', 4000);
});

describe('transformImage', () => {
    const NO_TRANSFORM = { quarterTurnCount: 0, cropBox: null };

    test('returns a new file when there is nothing to transform', async () => {
        mockManipulator(IMAGE);
        const result = await images.transformImage(IMAGE, NO_TRANSFORM);
        expect(result).toEqual({ ...IMAGE, uri: RESULT_URI });
    });

    test('rotates clockwise', async () => {
        const { context } = mockManipulator(IMAGE);
        await images.transformImage(IMAGE, { quarterTurnCount: 3, cropBox: null });
        expect(context.rotate).toHaveBeenCalledWith(270);
    });

    test('applies cropBox to the rotated image', async () => {
        const { context } = mockManipulator(IMAGE);
        const cropBox = { x: 0.1, y: 0.25, w: 0.5, h: 0.5 };
        await images.transformImage(IMAGE, { quarterTurnCount: 1, cropBox });
        expect(context.crop.mock.calls).toEqual([
            [{ originX: 300, originY: 1000, width: 1500, height: 2000 }],
        ]);
    });

    test('never crops outside the bitmap', async () => {
        const edge = fc.integer({ min: 1, max: 4000 });
        const fraction = fc.double({ min: -0.1, max: 1.1, noNaN: true });
        const transforms = fc.record({
            quarterTurnCount: fc.integer({ min: 0, max: 3 }),
            cropBox: fc.record({ x: fraction, y: fraction, w: fraction, h: fraction }),
        });
        const property = fc.asyncProperty(
            edge,
            edge,
            transforms,
            async (width, height, transform) => {
                mockManipulator({ width, height });
                const result = images.transformImage({ ...IMAGE, width, height }, transform);
                await expect(result).resolves.toMatchObject({ uri: RESULT_URI });
            },
        );
        await fc.assert(property, { seed: 1 });
    });

    test('releases the native bitmaps when saving fails', async () => {
        const { context, image } = mockManipulator(IMAGE);
        image.saveAsync.mockRejectedValue(new Error('Disk full'));
        await expect(images.transformImage(IMAGE, NO_TRANSFORM)).rejects.toThrow('Disk full');
        expect(image.release).toHaveBeenCalledTimes(1);
        expect(context.release).toHaveBeenCalledTimes(1);
    });

    test('deletes a truncated result instead of returning it', async () => {
        mockManipulator(IMAGE);
        dependencies.verifyJpeg.mockRejectedValue(new Error('Truncated'));
        await expect(images.transformImage(IMAGE, NO_TRANSFORM)).rejects.toThrow('Truncated');
        expect(dependencies.deleteCachedImage).toHaveBeenCalledWith(RESULT_URI);
    });
});

describe('readScaledJpeg', () => {
    test('resolves to the encoded bytes', async () => {
        mockManipulator(IMAGE);
        const bytes = await images.readScaledJpeg(IMAGE.uri, ANALYSIS_SIZE);
        expect([...bytes]).toEqual([0xff, 0xd8, 0x00, 0xff, 0xd9]);
    });

    test.each([
        { width: 4000, expectedWidths: [2400, 1200, 600] },
        { width: 1200, expectedWidths: [600] },
        { width: 600, expectedWidths: [600] },
        { width: 200, expectedWidths: [600] },
    ])('at most halves a width of $width in each step', async ({ width, expectedWidths }) => {
        const { context } = mockManipulator({ width, height: width * 0.75 });
        await images.readScaledJpeg(IMAGE.uri, ANALYSIS_SIZE);
        expect(context.resize.mock.calls.map(([size]) => size.width)).toEqual(expectedWidths);
    });

    test('leaves no file', async () => {
        mockManipulator(IMAGE);
        await images.readScaledJpeg(IMAGE.uri, ANALYSIS_SIZE);
        expect(dependencies.deleteCachedImage).toHaveBeenCalledWith(RESULT_URI);
    });
});
