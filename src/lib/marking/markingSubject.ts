import { evaluateSpec } from '../catalog/evaluateSpec';
import type { Catalog, EvaluatedLayout } from '../catalog/types';
import type { DraftEvaluation } from '../draft/evaluateDraft';
import type { Section } from '../jobs/types';

/** What is being marked: Quick Calc or a saved section. */
export interface MarkingSubject {
  /** Null stands for Quick Calc. */
  sectionId: string | null;
  label: string;
  /** Null when the inputs are incomplete or invalid. */
  layout: EvaluatedLayout | null;
  balusterHeightMm: number | null;
  quantity: number;
}

export function createQuickCalcSubject(evaluation: DraftEvaluation): MarkingSubject {
  const layout = evaluation.state === 'valid' ? evaluation.layout : null;
  return { sectionId: null, label: 'Quick Calc', layout, balusterHeightMm: null, quantity: 1 };
}

export function createSectionSubject(section: Section, catalog: Catalog): MarkingSubject {
  const { id, label, balusterHeightMm, quantity } = section;
  const evaluation = evaluateSpec(section, catalog);
  const layout = evaluation.ok ? evaluation.layout : null;
  return { sectionId: id, label, layout, balusterHeightMm, quantity };
}
