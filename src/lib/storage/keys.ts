export const STORAGE_KEYS = {
  disclaimerAcceptedAt: 'disclaimerAcceptedAt',
  worksiteDefault: 'worksiteDefault',
  quickCalcDraft: 'quickCalcDraft',
  markingPosition: 'markingPosition',
} as const;
