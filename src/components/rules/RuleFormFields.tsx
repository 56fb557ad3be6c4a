import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { isDraftEmpty } from '@/lib/draft/lengthDraft';
import { evaluateRuleDraft, type RuleDraft } from '@/lib/draft/ruleDraft';
import { LIMITS } from '@/lib/jobs/limits';
import type { RuleFields } from '@/lib/jobs/types';
import { describeLooseLimit } from '@/lib/messages/describeRuleSource';

import { FormLengthField } from '../catalog/FormLengthField';
import { RAIL_TYPE_SEGMENTS } from '../layoutForm/segments';
import { FormTextField } from '../ui/FormTextField';
import { GroupTitle } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';

const SCOPE_SEGMENTS = [...RAIL_TYPE_SEGMENTS, { value: 'both', label: 'Both' }] as const;

export function RuleFormFields({ control }: { control: Control<RuleDraft, unknown, RuleFields> }) {
  const { units } = useSettings();
  const { field: appliesTo } = useController({ control, name: 'appliesTo' });
  const triangleLimit = useWatch({ control, name: 'triangleLimitMm' });
  const { fields } = useWatch({ control, compute: evaluateRuleDraft });
  const looseLimitNotice = describeLooseLimit(fields.maxOpeningMm, units);
  const coversStairs = appliesTo.value !== 'flat';

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Rule name"
        placeholder="What you call this rule"
        characterLimit={LIMITS.nameLength}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="citation"
        label="Citation"
        placeholder="Code, edition and section"
        hint="Shown with every result, and on the PDF."
        characterLimit={LIMITS.citationLength}
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormLengthField
        control={control}
        name="maxOpeningMm"
        nextName={coversStairs ? 'triangleLimitMm' : undefined}
        label="Maximum opening"
        prompt="Tap to enter"
        hint="Every gap must be under this. A gap of exactly this size fails."
      />
      {looseLimitNotice !== null && <Notice tone="warning">{looseLimitNotice}</Notice>}
      <View>
        <GroupTitle>Rail type</GroupTitle>
        <SegmentedControl
          accessibilityLabel="Rail type"
          segments={SCOPE_SEGMENTS}
          value={appliesTo.value}
          onChange={appliesTo.onChange}
        />
      </View>
      {coversStairs && (
        <FormLengthField
          control={control}
          name="triangleLimitMm"
          label="Stair triangle limit"
          placeholder="Not checked"
          hint="The opening between riser, tread and bottom rail."
        />
      )}
      {coversStairs && !isDraftEmpty(triangleLimit) && (
        <FormTextField
          control={control}
          name="triangleCitation"
          label="Stair triangle citation"
          placeholder="Same as the citation"
          characterLimit={LIMITS.citationLength}
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}
