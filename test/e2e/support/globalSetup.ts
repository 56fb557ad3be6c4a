import { startWebServer } from './webServer';

export default async function setUpWebServer() {
  const server = await startWebServer();
  // Each worker evaluates playwright.config.ts again, with this environment.
  process.env.E2E_BASE_URL = server.baseUrl;
  return server.close;
}
