import type { RecordType } from '../database/errors';
import { LIMITS } from '../jobs/limits';
import type { RecordLocation } from './errors';

const RECORD_TYPES = new Map<PropertyKey | undefined, RecordType>([
  ['projects', 'project'],
  ['sections', 'section'],
  ['styles', 'style'],
  ['rules', 'rule'],
]);

/** Names the records along `path` in `json`, which need not be a valid backup. */
export function getRecordLocation(json: unknown, path: PropertyKey[]): RecordLocation {
  const [key, index, ...remainingPath] = path;
  if (key === 'branding' || key === 'settings') return [{ kind: key }];
  const kind = RECORD_TYPES.get(key);
  if (key === undefined || kind === undefined || typeof index !== 'number') return [];

  const record = getProperty(getProperty(json, key), index);
  const text = getProperty(record, kind === 'section' ? 'label' : 'name');
  const name = typeof text === 'string' ? text.trim().slice(0, LIMITS.nameLength) : '';
  return [
    { kind, name: name || null, position: index + 1 },
    ...getRecordLocation(record, remainingPath),
  ];
}

function getProperty(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}
