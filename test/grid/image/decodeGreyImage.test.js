import * as fc from 'fast-check';
import jpeg from 'jpeg-js';

import { decodeGreyImage, getAnalysisSize } from '../../../src/grid/image/decodeGreyImage.js';

const PHOTO_SIZE = { width: 4000, height: 3000 };

function encodeJpeg({ width, height }, getColour) {
    const data = new Uint8Array(4 * width * height);
    for (let index = 0; index < width * height; index++) {
        data.set(getColour(index % width, Math.floor(index / width)), 4 * index);
    }
    return new Uint8Array(jpeg.encode({ width, height, data }, 95).data);
}

describe('getAnalysisSize', () => {
    test('shrinks a photo to under half a megapixel', () => {
        const { width, height } = getAnalysisSize(PHOTO_SIZE);
        expect(width * height).toBeLessThan(500000);
    });

    test('keeps the aspect ratio', () => {
        const { width, height } = getAnalysisSize(PHOTO_SIZE);
        expect(width / height).toBeCloseTo(4 / 3, 2);
    });

    test('does not enlarge a small image', () => {
        expect(getAnalysisSize({ width: 300, height: 200 })).toEqual({ width: 300, height: 200 });
    });

    test('leaves an analysis size as it is, so that the phone never resizes twice', () => {
        const edge = fc.integer({ min: 1, max: 4000 });
        fc.assert(
            fc.property(fc.record({ width: edge, height: edge }), (imageSize) => {
                const analysisSize = getAnalysisSize(imageSize);
                expect(getAnalysisSize(analysisSize)).toEqual(analysisSize);
            }),
            { seed: 1 },
        );
    });
});

describe('decodeGreyImage', () => {
    const SMALL_SIZE = { width: 16, height: 8 };
    const LARGE_SIZE = { width: 1200, height: 800 };
    const getLineColour = (x, y) => (y === 401 ? [0, 0, 0] : [255, 255, 255]);

    test('returns the luma of each pixel', () => {
        const bytes = encodeJpeg(SMALL_SIZE, (x) => (x < 8 ? [255, 0, 0] : [0, 255, 0]));
        const { pixels } = decodeGreyImage(bytes);
        expect([pixels[0], pixels[15]]).toEqual([76, 150]);
    });

    test('shrinks a large image to its analysis size', () => {
        const { width, height } = decodeGreyImage(encodeJpeg(LARGE_SIZE, getLineColour));
        expect({ width, height }).toEqual(getAnalysisSize(LARGE_SIZE));
    });

    test('keeps a one-pixel line when it shrinks an image', () => {
        const { width, pixels } = decodeGreyImage(encodeJpeg(LARGE_SIZE, getLineColour));
        const firstColumn = pixels.filter((_, index) => index % width === 0);
        expect(Math.min(...firstColumn)).toBeLessThan(200);
    });

    test('works without the Buffer global, which the phone lacks', () => {
        const bytes = encodeJpeg(SMALL_SIZE, () => [128, 128, 128]);
        const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'Buffer');
        delete globalThis.Buffer;
        try {
            expect(decodeGreyImage(bytes).pixels[0]).toBe(128);
        } finally {
            Object.defineProperty(globalThis, 'Buffer', descriptor);
        }
    });

    test('throws for bytes that are not a JPEG file', () => {
        expect(() => decodeGreyImage(Uint8Array.of(0x89, 0x50, 0x4e, 0x47))).toThrow('SOI');
    });
});
