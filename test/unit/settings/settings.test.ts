import { readSettings, readStoredSettings, updateSettings } from '@/lib/database/settings';
import { getDefaultSettings } from '@/lib/settings/getDefaultSettings';
import { createTestStores } from '../../support/jobBuilders';

const US = { regionCode: 'US', isMetric: false };

test.each([
  ['US', false, 'imperial', 'letter', 'irc-guard'],
  ['CA', true, 'metric', 'letter', 'canada'],
  ['DE', true, 'metric', 'a4', 'england'],
  [null, false, 'imperial', 'letter', 'irc-guard'],
])('the defaults follow the region %s', (regionCode, isMetric, units, paperSize, ruleId) => {
  expect(getDefaultSettings({ regionCode, isMetric })).toEqual({
    units,
    precision: 16,
    paperSize,
    defaultCodeRuleId: ruleId,
  });
});

test('stored values override the defaults', async () => {
  const { database } = await createTestStores();
  await updateSettings(database, { units: 'metric' });
  await updateSettings(database, { precision: 8, units: undefined });
  expect(await readSettings(database, US)).toEqual({
    ...getDefaultSettings(US),
    units: 'metric',
    precision: 8,
  });
});

test('settings that were never chosen stay unset', async () => {
  const { database } = await createTestStores();
  await updateSettings(database, { units: 'metric' });
  expect(await readStoredSettings(database)).toMatchObject({ precision: null, paperSize: null });
});

test('a default rule that does not exist is refused', async () => {
  const { database } = await createTestStores();
  const saving = updateSettings(database, { defaultCodeRuleId: 'absent' });
  await expect(saving).rejects.toMatchObject({ failure: { code: 'notFound' } });
});
