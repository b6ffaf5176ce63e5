import globalSetup from './globalSetup';
import { ADMIN_TOKEN, startTestServer } from './testServer';

// Jest cannot load the server's modules, so it runs this in a process of its own, which ends when it hangs up.
const stopPostgres = await globalSetup();
const server = await startTestServer({ ticking: true });
process.once('disconnect', () => void server.close().then(stopPostgres));
process.send?.({ url: server.url, adminToken: ADMIN_TOKEN });
