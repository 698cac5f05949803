import withOptionalCamera from '../../plugins/withOptionalCamera.js';

async function applyPlugin(manifest) {
    const config = withOptionalCamera({ name: 'Gridlift', slug: 'gridlift' });
    const result = await config.mods.android.manifest({
        ...config,
        modRequest: {},
        modResults: { manifest: structuredClone(manifest) },
    });
    return result.modResults.manifest;
}

test('the camera is not a required feature', async () => {
    expect((await applyPlugin({}))['uses-feature']).toContainEqual({
        $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
});

test('a second prebuild changes nothing', async () => {
    const firstResult = await applyPlugin({});
    expect(await applyPlugin(firstResult)).toEqual(firstResult);
});
