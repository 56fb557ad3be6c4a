import { BusinessSettings } from '@/components/settings/BusinessSettings';
import { DeleteAllDataRow } from '@/components/settings/DeleteAllDataRow';
import { MeasurementSettings } from '@/components/settings/MeasurementSettings';
import { WorksiteSettings } from '@/components/settings/WorksiteSettings';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/providers/ServicesProvider';

export default function SettingsScreen() {
  const { appVersion } = useServices();
  return (
    <Screen presentation="tab" header={<ScreenHeader title="Settings" />}>
      <MeasurementSettings />
      <WorksiteSettings />
      <BusinessSettings />
      <ListGroup title="This phone">
        <DeleteAllDataRow />
      </ListGroup>
      <Text variant="label" color="mutedText" align="center">
        {`Evenrail ${appVersion}`}
      </Text>
    </Screen>
  );
}
