import { View } from 'react-native';

import { Card } from '../ui/Card';
import { GroupTitle } from '../ui/ListGroup';
import { Text } from '../ui/Text';

/** The notes of a project or a section. Renders nothing when `notes` is empty. */
export function NotesGroup({ notes }: { notes: string }) {
  if (notes === '') return null;
  return (
    <View>
      <GroupTitle>Notes</GroupTitle>
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </View>
  );
}
