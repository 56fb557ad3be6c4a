export type ShareFailure = 'unavailable' | 'failed';

const FILE_NOUNS = { pdf: 'PDF', json: 'Backup' };

const CAUSES: Record<ShareFailure, string> = {
  unavailable: 'Sharing is not available on this phone.',
  failed: 'Sharing did not work. Try again.',
};

const CONSEQUENCES = {
  pdf: 'You can still print it.',
  json: 'Until a copy leaves this phone, it will not help if the phone is lost.',
};

export function describeShareFailure(
  failure: ShareFailure,
  kind: keyof typeof FILE_NOUNS,
  path: string,
): { title: string; message: string } {
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  return {
    title: `${FILE_NOUNS[kind]} saved, but not shared`,
    message: `${CAUSES[failure]} “${fileName}” is saved in Evenrail. ${CONSEQUENCES[kind]}`,
  };
}
