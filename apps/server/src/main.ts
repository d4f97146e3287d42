import { settingsFrom } from './environment';
import { startServer } from './server';

const server = await startServer(settingsFrom(process.env));
console.log(`Listening on ${server.url}`);

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
