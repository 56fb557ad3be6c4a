import type { LayoutSpec } from '../catalog/types';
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
