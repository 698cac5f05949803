import withShareIntentGuard from '../../plugins/withShareIntentGuard.js';

const MAIN_ACTIVITY = `package app.gridlift

import android.os.Bundle

class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}
`;

async function applyPlugin(contents) {
    const config = withShareIntentGuard({ name: 'Gridlift', slug: 'gridlift' });
    const result = await config.mods.android.mainActivity({
        ...config,
        modRequest: {},
        modResults: { contents, language: 'kt' },
    });
    return result.modResults.contents;
}

test('a replayed share is discarded before the libraries see the intent', async () => {
    expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(/setIntent\(.*super\.onCreate\(null\)/s);
});

test('a new share is stored for JavaScript to request', async () => {
    expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(/onNewIntent.*Singleton\.intent = intent/s);
});

test('a second prebuild changes nothing', async () => {
    const firstResult = await applyPlugin(MAIN_ACTIVITY);
    expect(await applyPlugin(firstResult)).toBe(firstResult);
});

test('an unknown template fails the prebuild', async () => {
    const changedTemplate = MAIN_ACTIVITY.replace('onCreate(null)', 'onCreate(savedInstanceState)');
    await expect(applyPlugin(changedTemplate)).rejects.toThrow('super.onCreate(null)');
});
