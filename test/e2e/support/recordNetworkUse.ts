import type { BrowserContext, Page, Request } from '@playwright/test';

/** The bundle, its workers, and the fonts and WebAssembly that it ships with. */
const ASSET_PATH = /^\/(_expo\/static\/|assets\/|favicon\.ico$|$)/;
const IN_MEMORY_PROTOCOLS = ['data:', 'blob:', 'about:'];

function isOwnAsset(request: Request, baseUrl: string): boolean {
  const { protocol, origin, pathname, search } = new URL(request.url());
  if (IN_MEMORY_PROTOCOLS.includes(protocol)) return true;
  const isPlainRead = request.method() === 'GET' && search === '';
  return isPlainRead && origin === new URL(baseUrl).origin && ASSET_PATH.test(pathname);
}

/**
 * Returns a live list of every WebSocket, and of every request for anything but the app's own
 * assets, from any page, frame or worker of `context`. Call it before the first navigation.
 */
export function recordNetworkUse(context: BrowserContext, baseUrl: string): string[] {
  const entries: string[] = [];
  const watchSockets = (page: Page) =>
    page.on('websocket', (socket) => entries.push(`WebSocket ${socket.url()}`));

  context.on('request', (request) => {
    if (!isOwnAsset(request, baseUrl)) entries.push(`${request.method()} ${request.url()}`);
  });
  context.pages().forEach(watchSockets);
  context.on('page', watchSockets);
  return entries;
}
