import type { LengthFormat } from '../length/units';

export type PaperSize = 'letter' | 'a4';

export interface Settings extends LengthFormat {
  defaultCodeRuleId: string;
  paperSize: PaperSize;
}

/** Absent text is the empty string. */
export interface Branding {
  companyName: string;
  licenseLine: string;
  contactLine: string;
  /** Relative to the document directory, which moves between iOS installs. */
  logoPath: string | null;
}

export interface Region {
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  isMetric: boolean;
}

/** Null marks a setting that the user has not chosen, which follows the region. */
export type StoredSettings = { [Key in keyof Settings]: Settings[Key] | null };

/** What the Branding form edits. */
export type BrandingFields = Omit<Branding, 'logoPath'>;
