import { startPreviewServer } from '../server/startPreviewServer.js';
import { launchBrowser } from './launchBrowser.js';

/**
 * Launches Chromium and a preview server on a free port, or uses the running server at the
 * PREVIEW_URL environment variable. Resolves to { browser, url, stop }.
 */
export async function startSession() {
    const browser = await launchBrowser();
    try {
        const server = process.env.PREVIEW_URL
            ? { url: process.env.PREVIEW_URL, stop: () => {} }
            : await startPreviewServer({ port: 0, stdio: ['ignore', 'ignore', 'inherit'] });
        const stop = async () => {
            server.stop();
            await browser.close();
        };
        return { browser, url: server.url, stop };
    } catch (error) {
        await browser.close();
        throw error;
    }
}
