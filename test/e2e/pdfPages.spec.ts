import { expect, test, type Page } from '@playwright/test';

import { DISCLAIMER } from '@/lib/messages/disclaimer';
import { buildPacketHtml } from '@/lib/pdf/buildPacketHtml';
import type { PacketOptions } from '@/lib/pdf/types';

import { buildPacketOptions } from '../support/packetBuilders';
import { findLayoutDefects } from './support/findLayoutDefects';
import { FONT_FACES, PACKET_CASES } from './support/packetCases';
import { listMarks, printPages } from './support/packetText';

async function openPacket(page: Page, options: PacketOptions): Promise<number> {
  const { html, pageCount } = buildPacketHtml(options);
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return pageCount;
}

for (const paperSize of ['letter', 'a4'] as const) {
  for (const [name, overrides] of Object.entries(PACKET_CASES)) {
    const options = buildPacketOptions({ ...overrides, paperSize, fontFaces: FONT_FACES });

    test(`${name} on ${paperSize}: prints every footer and every mark`, async ({ page }) => {
      const pageCount = await openPacket(page, options);
      const pages = await printPages(page);

      const footers = Array.from(
        { length: pageCount },
        (_, index) => `${DISCLAIMER} Page ${index + 1} of ${pageCount}`,
      );
      expect(pages).toEqual(footers.map((footer) => expect.stringContaining(footer)));
      const text = pages.join(' ');
      expect(listMarks(options).filter((mark) => !text.includes(mark))).toEqual([]);
    });

    test(`${name} on ${paperSize}: nothing overflows in Barlow or the system font`, async ({
      page,
    }) => {
      for (const fontFaces of [FONT_FACES, []]) {
        await openPacket(page, { ...options, fontFaces });
        expect(await findLayoutDefects(page)).toEqual([]);
      }
    });
  }
}

test('markup, quotes, accents and other scripts print as typed', async ({ page }) => {
  const name = `<b>Zoë & "Sons'" Перила`;
  await openPacket(
    page,
    buildPacketOptions({ project: { ...buildPacketOptions().project, name } }),
  );
  expect((await printPages(page))[0]).toContain(name);
});

test('the preview fits the width of a phone', async ({ page }) => {
  await openPacket(page, buildPacketOptions());
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize()?.width,
  );
});
