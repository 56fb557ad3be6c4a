import { getRegionRuleId } from '../catalog/selectRule';
import type { Region, Settings } from './types';

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultSettings(region: Region): Settings {
  const usesLetter =
    region.regionCode === null ? !region.isMetric : LETTER_REGION_CODES.includes(region.regionCode);
  return {
    units: region.isMetric ? 'metric' : 'imperial',
    precision: 16,
    defaultCodeRuleId: getRegionRuleId(region),
    paperSize: usesLetter ? 'letter' : 'a4',
  };
}
