import { startServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { runExpo } from './support/commands';

const settings = readSettings({ HOST: '0.0.0.0', ...process.env });
const server = await startServer(settings);
const { port } = new URL(server.url);
console.log(`The server is open to your local network on port ${port}.`);
console.log(`Data folder: ${settings.dataDir}`);

// Ctrl+C reaches Expo too, and its exit closes the server.
process.on('SIGINT', () => undefined);
// The app calls the machine that it was loaded from, on this port.
process.exitCode = await runExpo(['start', ...process.argv.slice(2)], {
  EXPO_PUBLIC_SERVER_PORT: port,
});
await server.close();
