import { getCopyName } from '../jobs/getCopyName';
import { hasSameValues } from './hasSameValues';
import type { RecordOutcome } from './types';

interface NamedEntry {
  id: string;
  name: string;
}

export interface CatalogPlan<Entry = NamedEntry> {
  outcomes: RecordOutcome[];
  additions: (Entry & { builtIn: false })[];
  /** The id that a restored reference to the file's `incomingId` must hold. */
  getTargetId(incomingId: string): string;
  /** Whether `localId` is the file's entry or a restored copy of it, with the same values. */
  isEquivalent(localId: string, incomingId: string): boolean;
}

/** Plans the file's custom styles, or its custom rules, against those on the phone. */
export function planCatalog<Entry extends NamedEntry>(
  incomingEntries: Entry[],
  localEntries: NamedEntry[],
  createId: () => string,
): CatalogPlan<Entry> {
  const additions: CatalogPlan<Entry>['additions'] = [];
  const targetIds = new Map<string, string>();
  const equivalentIds = new Map<string, string[]>();

  function planEntry(incoming: Entry): RecordOutcome {
    const copyName = getCopyName(incoming.name, 'restored');
    const equivalents = localEntries.filter(
      (local) =>
        (local.id === incoming.id || local.name === copyName) &&
        hasSameValues(local, incoming, ['id', 'name', 'builtIn']),
    );
    equivalentIds.set(
      incoming.id,
      equivalents.map(({ id }) => id),
    );

    const match =
      equivalents.find(({ name }) => name === incoming.name) ??
      equivalents.find(({ name }) => name === copyName);
    if (match) {
      targetIds.set(incoming.id, match.id);
      return 'unchanged';
    }
    if (!localEntries.some(({ id }) => id === incoming.id)) {
      additions.push({ ...incoming, builtIn: false });
      return 'added';
    }
    const id = createId();
    targetIds.set(incoming.id, id);
    additions.push({ ...incoming, id, name: copyName, builtIn: false });
    return 'copied';
  }

  // Built-in ids are in neither map, and stand for themselves.
  return {
    outcomes: incomingEntries.map(planEntry),
    additions,
    getTargetId: (incomingId) => targetIds.get(incomingId) ?? incomingId,
    isEquivalent: (localId, incomingId) =>
      (equivalentIds.get(incomingId) ?? [incomingId]).includes(localId),
  };
}
