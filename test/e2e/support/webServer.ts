import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveHandler from 'serve-handler';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../../dev');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

export interface WebServer {
  baseUrl: string;
  close(): void;
}

function exportWebBuild(): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * Exports the production web build of dev/ and serves it on a free loopback port.
 * When E2E_BASE_URL is set, returns that running server and builds nothing.
 */
export async function startWebServer(): Promise<WebServer> {
  if (process.env.E2E_BASE_URL) return { baseUrl: process.env.E2E_BASE_URL, close() {} };

  exportWebBuild();
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: OUTPUT_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}`, close: () => server.close() };
}
