import { getStepAngleDeg } from '../layout/slope';
import { formatAngle } from '../length/formatLength';
import { type LengthDraft, parseLengthDraft } from './lengthDraft';

/** The angle of a typed rise and tread, or the empty string until both are lengths. */
export function getStepAngleText(riseDraft: LengthDraft, treadDraft: LengthDraft): string {
  const rise = parseLengthDraft(riseDraft);
  const tread = parseLengthDraft(treadDraft);
  if (!rise.ok || !tread.ok) return '';
  return formatAngle(getStepAngleDeg({ riseMm: rise.lengthMm, treadMm: tread.lengthMm }));
}
