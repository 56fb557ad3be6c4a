import { useRouter } from 'expo-router';

import { useCatalog } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import { searchStyles } from '@/lib/catalog/searchStyles';
import { describeStyle } from '@/lib/messages/describeStyle';

import { StyleGroups } from '../catalog/StyleGroups';
import { StyleSwatch } from '../catalog/StyleSwatch';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface StyleLibraryProps {
  searchText: string;
  onCreate: () => void;
}

export function StyleLibrary({ searchText, onCreate }: StyleLibraryProps) {
  const router = useRouter();
  const { styles } = useCatalog();
  const { units } = useSettings();
  const matches = searchStyles(styles, searchText, units);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No styles match"
        message="Try a material or a size, or add your stock as a custom style."
      >
        <Button label="Add a custom style" icon="add" onPress={onCreate} />
      </EmptyState>
    );
  }

  return (
    <>
      {searchText.trim() === '' && styles.every((style) => style.builtIn) && (
        <ListGroup title="Custom styles">
          <ListRow
            icon="add"
            title="Add a custom style"
            detail="Save the stock you use, as measured"
            onPress={onCreate}
          />
        </ListGroup>
      )}
      <StyleGroups
        styles={matches}
        renderRow={(style) => (
          <ListRow
            key={style.id}
            leading={<StyleSwatch style={style} />}
            title={style.name}
            detail={describeStyle(style, units)}
            onPress={() =>
              router.navigate({ pathname: '/styles/[styleId]', params: { styleId: style.id } })
            }
          />
        )}
      />
    </>
  );
}
