import { useRouter } from 'expo-router';
import { useState } from 'react';

import { StyleLibrary } from '@/components/styles/StyleLibrary';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';

export default function StylesScreen() {
  const router = useRouter();
  const [searchText, setSearchText] = useState('');
  const openEditor = () => router.navigate('/edit/style');

  const header = (
    <ScreenHeader title="Styles">
      <IconButton icon="add" accessibilityLabel="New style" onPress={openEditor} />
    </ScreenHeader>
  );

  return (
    <Screen presentation="tab" header={header}>
      <SearchField
        accessibilityLabel="Search styles"
        placeholder="Name, material or size"
        value={searchText}
        onChangeText={setSearchText}
      />
      <StyleLibrary searchText={searchText} onCreate={openEditor} />
    </Screen>
  );
}
