import { createLogo } from './logo';
import { renderAt, renderRule } from './svg/elements';
import { COLORS } from './svg/printColors';
import { joinParts, layoutText, stackFragments, TEXT, type Fragment } from './svg/text';
import type { PacketBranding } from './types';

export interface Header extends Fragment {
  /** Markup for the document's `<defs>`. */
  definitions: string;
}

/** The right-hand side of the header. */
export interface HeaderCaption {
  title: string;
  detail: string;
}

const UNBRANDED_TITLE = 'Railing layout';
/** Longer text is set smaller, since the header takes its height from every page. */
const LONG_NAME_LENGTH = 48;
const LONG_DETAILS_LENGTH = 140;
const CAPTION_WIDTH_RATIO = 0.36;
const COLUMN_GAP = 10;
const RULE_GAP = 10;
const RULE_THICKNESS = 2.5;

function layoutCompany(branding: PacketBranding | null, width: number): Fragment {
  const name = branding?.companyName ?? '';
  const details = joinParts([
    branding?.licenseLine ?? '',
    ...(branding?.contactLine ?? '').split('\n'),
  ]);
  const isUnbranded = name === '' && details === '' && !branding?.logoDataUri;
  return stackFragments([
    layoutText(
      isUnbranded ? UNBRANDED_TITLE : name,
      { ...TEXT.heading, size: name.length > LONG_NAME_LENGTH ? 10 : 14 },
      width,
    ),
    layoutText(
      details,
      { ...TEXT.detail, size: details.length > LONG_DETAILS_LENGTH ? 7 : 9 },
      width,
    ),
  ]);
}

export function layoutHeader(
  branding: PacketBranding | null,
  caption: HeaderCaption | null,
  width: number,
): Header {
  const logo = branding?.logoDataUri ? createLogo(branding.logoDataUri) : null;
  const companyX = logo ? logo.width + COLUMN_GAP : 0;
  const captionWidth = caption ? width * CAPTION_WIDTH_RATIO : 0;
  const company = layoutCompany(branding, width - companyX - captionWidth - COLUMN_GAP);
  const captionText = stackFragments([
    layoutText(caption?.title ?? '', { ...TEXT.strong, align: 'end' }, captionWidth),
    layoutText(caption?.detail ?? '', { ...TEXT.detail, align: 'end' }, captionWidth),
  ]);

  const rowHeight = Math.max(logo?.height ?? 0, company.height, captionText.height);
  const renderCentered = (x: number, { height, svg }: Fragment) =>
    renderAt(x, (rowHeight - height) / 2, svg);
  return {
    height: rowHeight + RULE_GAP + RULE_THICKNESS,
    definitions: logo?.definition ?? '',
    svg:
      (logo ? renderCentered(0, logo) : '') +
      renderCentered(companyX, company) +
      renderCentered(width - captionWidth, captionText) +
      renderRule(rowHeight + RULE_GAP + RULE_THICKNESS / 2, width, COLORS.accent, RULE_THICKNESS),
  };
}
