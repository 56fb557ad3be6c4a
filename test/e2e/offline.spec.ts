import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { FLOWS } from './support/flows';
import { openApp } from './support/openApp';
import { recordNetworkUse } from './support/recordNetworkUse';

// An isolated frame, such as the PDF preview, can make a request before Playwright attaches to it.
test.use({
  launchOptions: { ...getLaunchOptions(), args: ['--disable-site-isolation-trials'] },
});

test('acceptance check 9: no flow uses the network', async ({ page, context, baseURL }) => {
  test.slow();
  const networkUse = recordNetworkUse(context, baseURL);

  await openApp(page);
  for (const [name, runFlow] of Object.entries(FLOWS)) await test.step(name, () => runFlow(page));

  expect(networkUse).toEqual([]);
});

test('the recorder sees a page, a frame, a worker and their sockets', async ({
  page,
  context,
  baseURL,
}) => {
  const networkUse = recordNetworkUse(context, baseURL);
  const socketUrl = baseURL.replace('http', 'ws');
  await openApp(page);

  await page.evaluate((socketUrl) => {
    void fetch('/page');
    new WebSocket(`${socketUrl}/page`);
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: '<img src="/frame">' });
    frame.setAttribute('sandbox', '');
    document.body.append(frame);
    const script = `fetch('${location.origin}/worker'); new WebSocket('${socketUrl}/worker');`;
    new Worker(URL.createObjectURL(new Blob([script])));
  }, socketUrl);

  await expect
    .poll(() => [...networkUse].sort())
    .toEqual([
      `GET ${baseURL}/frame`,
      `GET ${baseURL}/page`,
      `GET ${baseURL}/worker`,
      `WebSocket ${socketUrl}/page`,
      `WebSocket ${socketUrl}/worker`,
    ]);
});
