import { parseArgs } from 'node:util';

import { startPreviewServer } from './server/startPreviewServer.js';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });

// Exiting on these signals runs the exit handler that stops Expo.
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

try {
    const { url } = await startPreviewServer({
        port: Number(values.port),
        stdio: ['ignore', 'inherit', 'inherit'],
    });
    console.log(`\nGridlift is ready at ${url}\n`);
} catch (error) {
    if (error.code !== 'EADDRINUSE') {
        throw error;
    }
    console.error(`Port ${values.port} is in use. Choose another: npm run dev -- --port PORT`);
    process.exitCode = 1;
}
