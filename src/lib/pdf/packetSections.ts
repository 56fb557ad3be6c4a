import { evaluateSpec, type SpecEvaluation } from '../catalog/evaluateSpec';
import type { Catalog } from '../catalog/types';
import type { SectionFields, SectionStatus } from '../jobs/types';

export interface PacketSection {
  section: SectionFields;
  evaluation: SpecEvaluation;
  status: SectionStatus;
  /** Numbered, since labels need not be unique. Example: `1. House side`. */
  title: string;
  chapterId: string;
}

/** Evaluates the inputs again and ignores any stored result, so that no stale PASS is printed. */
export function evaluatePacketSections(
  sections: SectionFields[],
  catalog: Catalog,
): PacketSection[] {
  return sections.map((section, index) => {
    const evaluation = evaluateSpec(section, catalog);
    return {
      section,
      evaluation,
      status: evaluation.ok ? evaluation.layout.result.status : 'invalid',
      title: `${index + 1}. ${section.label}`,
      chapterId: `section-${index}`,
    };
  });
}

export function getTitleWithQuantity({ title, section }: PacketSection): string {
  return section.quantity > 1 ? `${title} ×\u00A0${section.quantity}` : title;
}
