import { DISCLAIMER } from '@/lib/messages/disclaimer';
import { buildHeaderPreviewHtml } from '@/lib/pdf/buildHeaderPreviewHtml';
import { buildPacketHtml } from '@/lib/pdf/buildPacketHtml';
import {
  buildFlatInputs,
  buildRakeInputs,
  buildSection,
  buildTreadInputs,
  METRIC,
} from '../../support/layoutBuilders';
import {
  buildMixedSections,
  buildPacketBranding,
  buildPacketOptions,
  LOGO_DATA_URI,
} from '../../support/packetBuilders';

const { project } = buildPacketOptions();
const FAILING = buildSection({
  label: 'Gate',
  inputs: buildFlatInputs({ overrideCount: 11 }),
});
const INVALID = buildSection({ label: 'Stub', inputs: buildFlatInputs({ runLengthMm: 10 }) });

function buildHtml(overrides = {}) {
  return buildPacketHtml(buildPacketOptions(overrides)).html;
}

function getPageTexts(overrides = {}) {
  const [, ...pages] = buildHtml(overrides).split('<section');
  return pages.map((page) =>
    page
      .replace(/<\/text>/g, ' ')
      .replace(/<[^>]*>/g, '')
      .replace(/&quot;/g, '"'),
  );
}

function getSectionText(inputs, overrides = {}) {
  return getPageTexts({ sections: [buildSection({ inputs })], ...overrides })[1];
}

describe('the pages', () => {
  test('are the summary, each section, the materials and the cut list', () => {
    const titles = ['Baluster layout and materials', '1. Front', 'Bill of materials', 'Cut list'];
    expect(getPageTexts()).toEqual(titles.map((title) => expect.stringContaining(title)));
  });

  test('each have the header, the disclaimer and their number', () => {
    const overrides = { sections: buildMixedSections(30) };
    const { pageCount } = buildPacketHtml(buildPacketOptions(overrides));
    const pages = getPageTexts(overrides);
    expect(pages).toHaveLength(pageCount);
    pages.forEach((text, index) => {
      expect(text).toContain('Example Railing Co.');
      expect(text).toContain(`${DISCLAIMER} Page ${index + 1} of ${pageCount}`);
    });
  });

  test('are only the summary when there are no sections', () => {
    expect(getPageTexts({ sections: [] })).toHaveLength(1);
  });
});

describe('the summary', () => {
  test('names the client, the site and the date', () => {
    expect(getPageTexts()[0]).toContain(
      'Client Sample Client Site 14 Example Road Date Jan 10, 2027',
    );
  });

  test('announces a failing section above the list', () => {
    const [summary] = getPageTexts({ sections: [buildSection(), FAILING] });
    expect(summary).toMatch(/1 section fails\. Fix before cutting 2\. Gate .*1 of 2 Sections pass/);
  });

  test('gives the page on which a section starts', () => {
    const pages = getPageTexts({
      sections: [buildSection({ notes: 'a\n'.repeat(100) }), FAILING],
    });
    const pageNumber = pages.findIndex((text, index) => index > 0 && text.includes('2. Gate')) + 1;
    expect(pageNumber).toBeGreaterThan(3);
    expect(pages[0]).toContain(`Page ${pageNumber} FAIL`);
  });

  test('qualifies the PASS of a rake whose triangle is not checked', () => {
    const [summary] = getPageTexts({
      sections: [buildSection({ inputs: buildRakeInputs() })],
    });
    expect(summary).toContain('Stair triangle not checked');
  });
});

describe('a section', () => {
  test('has its status, reason and citation', () => {
    expect(getPageTexts()[1]).toContain('PASS Baluster gaps are under 4" · IRC 2021 R312.1.3');
  });

  test('lists the marks to the chosen edge', () => {
    const text = getSectionText(buildFlatInputs({ markReference: 'nearEdge' }));
    expect(text).toContain('near edge, from the left post face 1 3 3/4" 2 9"');
  });

  test('lists metric marks', () => {
    expect(getSectionText(buildFlatInputs(), { format: METRIC })).toContain('1 114 mm 2 248 mm');
  });

  test('on treads gives the length of each baluster', () => {
    const section = buildSection({ inputs: buildTreadInputs(), balusterHeightMm: 863.6 });
    expect(getPageTexts({ sections: [section] })[1]).toContain('1 2" 34" long 2 7" 37 3/4" long');
  });

  test('that fails says so in the cut list too', () => {
    expect(getPageTexts({ sections: [FAILING] })[3]).toContain('1. Gate · FAIL');
  });

  test('that is invalid is named and never passes', () => {
    const pages = getPageTexts({ sections: [INVALID] });
    expect(pages[0]).toContain('1 section could not be laid out 1. Stub');
    expect(pages.join()).not.toContain('PASS');
  });
});

describe('options', () => {
  const withNotes = {
    project: { ...project, notes: 'Side gate' },
    sections: [buildSection({ notes: 'Crown out' })],
  };

  test('notes are printed when they are on', () => {
    expect(buildHtml(withNotes)).toMatch(/Side gate.*Crown out/s);
  });

  test('notes are absent when they are off', () => {
    expect(buildHtml({ ...withNotes, includeNotes: false })).not.toMatch(/Side gate|Crown out/);
  });

  test('no branding leaves out the company and the logo', () => {
    expect(buildHtml({ branding: null })).not.toMatch(/Example Railing|<image/);
  });

  test('the logo is embedded once, in its proportions', () => {
    expect(buildHtml().match(/<image[^>]*>/g)).toEqual([
      `<image id="logo" width="76" height="38" href="${LOGO_DATA_URI}">`,
    ]);
  });

  test('the header preview shows the branding', () => {
    expect(buildHeaderPreviewHtml(buildPacketBranding())).toMatch(
      /#logo.*Example Railing Co\..*License 000000 · 555-0100/,
    );
  });
});

describe('safety', () => {
  test('markup in any typed text stays text', () => {
    const text = '"><b>&';
    const html = buildHtml({
      project: { name: text, clientName: text, siteAddress: text, notes: text },
      sections: [{ ...FAILING, label: text, notes: text }],
      branding: { companyName: text, licenseLine: text, contactLine: text, logoDataUri: text },
    });
    expect(html).not.toContain('<b>');
    expect(html).toContain('&quot;&gt;&lt;b&gt;&amp;');
  });

  test('the document forbids scripts and network requests', () => {
    expect(buildHtml()).toContain(`content="default-src 'none'; img-src data:; font-src data:;`);
  });
});
