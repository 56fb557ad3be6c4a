import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { updateSettings } from '@/lib/database/settings';

import { RulePicker } from '../catalog/RulePicker';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SegmentedRow } from '../ui/SegmentedRow';

const UNIT_SEGMENTS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;

const PRECISION_SEGMENTS = [
  { value: 8, label: '1/8"' },
  { value: 16, label: '1/16"' },
] as const;

export function MeasurementSettings() {
  const router = useRouter();
  const settings = useSettings();
  const { rules } = useCatalog();
  const { runWrite: saveSettings } = useWrite(updateSettings);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const defaultRule = rules.find(({ id }) => id === settings.defaultCodeRuleId);

  return (
    <>
      <ListGroup title="Measurements">
        <SegmentedRow
          title="Units"
          segments={UNIT_SEGMENTS}
          value={settings.units}
          onChange={(units) => saveSettings({ units })}
        />
        {settings.units === 'imperial' && (
          <SegmentedRow
            title="Precision"
            segments={PRECISION_SEGMENTS}
            value={settings.precision}
            onChange={(precision) => saveSettings({ precision })}
          />
        )}
        <ListRow
          title="Default code rule"
          detail={[defaultRule?.name, defaultRule?.citation].filter(Boolean).join(' · ')}
          onPress={() => setPickerOpen(true)}
        />
        <ListRow
          title="Code rules"
          detail="Read them, or add your own"
          onPress={() => router.navigate('/rules')}
        />
      </ListGroup>
      <RulePicker
        isOpen={isPickerOpen}
        rules={rules}
        selectedId={settings.defaultCodeRuleId}
        onSelect={(defaultCodeRuleId) => saveSettings({ defaultCodeRuleId })}
        onClose={() => setPickerOpen(false)}
      />
    </>
  );
}
