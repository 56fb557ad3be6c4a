import type { BalusterStyle, CodeRule, LayoutSpec } from '../catalog/types';
import type { Status } from '../layout/results';

/** What the Project Editor edits. Absent text is the empty string. */
export interface ProjectFields {
  name: string;
  clientName: string;
  siteAddress: string;
  notes: string;
}

/** Timestamps are milliseconds since the Unix epoch. */
export interface Project extends ProjectFields {
  id: string;
  archivedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

/** What the Section Editor edits. */
export interface SectionFields extends LayoutSpec {
  label: string;
  quantity: number;
  /** Cut length. Null selects the style's default length. */
  balusterHeightMm: number | null;
  /** Null selects quantity + 1. */
  postCount: number | null;
  notes: string;
}

export type SectionStatus = Status | 'invalid';

export interface Section extends SectionFields {
  id: string;
  projectId: string;
  sortOrder: number;
  updatedAt: number;
}

/** The result as of the last write. Lengths are along the rail, or level on treads. */
export interface ResultSnapshot {
  status: SectionStatus;
  /** `opening` or `triangle` for a fail, the layout error's code when invalid, null for a pass. */
  reason: string | null;
  /** For one section, without its quantity. 0 when invalid. */
  balusterCount: number;
  clearGapMm: number | null;
  onCenterMm: number | null;
  /** The first mark is the first center offset. */
  centerMarksMm: number[];
  computedAt: number;
}

export interface SavedSection extends Section {
  snapshot: ResultSnapshot;
}

/** A card of the Job Book. */
export interface ProjectSummary extends Omit<Project, 'notes'> {
  sectionCount: number;
  /** Includes each section's quantity. Invalid sections add nothing. */
  balusterCount: number;
  failingCount: number;
  invalidCount: number;
}

export type ProjectSort = 'updated' | 'name' | 'client';

export interface ProjectFilter {
  searchText?: string;
  /** Selects the archived projects in place of the active ones. */
  isArchived?: boolean;
  /** Matches the whole name, ignoring case and accents. */
  clientName?: string;
}

export interface ProjectPage {
  projects: ProjectSummary[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export type StyleFields = Omit<BalusterStyle, 'id' | 'builtIn'>;
export type RuleFields = Omit<CodeRule, 'id' | 'builtIn'>;

export interface CatalogReference {
  recordType: 'style' | 'rule';
  id: string;
}

/** A section that uses a custom style or rule. */
export interface SectionUsage {
  sectionId: string;
  label: string;
  projectId: string;
  projectName: string;
}

/** What saving an edit of a custom style or rule does to the sections that use it. */
export interface EditImpact {
  /** All sections that use the entry. */
  sectionCount: number;
  /** Sections whose count, status or marks change. At 0, the edit needs no confirmation. */
  changedCount: number;
  /** Sections that stay valid, with another number of balusters. */
  countChangedCount: number;
  /** Includes the sections that become failing or invalid. */
  statusChangedCount: number;
  newlyFailingCount: number;
  newlyInvalidCount: number;
}
