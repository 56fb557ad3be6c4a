import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useGoBack } from '@/hooks/useGoBack';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState, ReadErrorState } from './QueryStates';
import { Screen, type ScreenPresentation } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryScreenProps<Data> {
  /** Null data means that the record does not exist. */
  query: UseQueryResult<Data | null>;
  /** What the user calls the record, such as "Project". */
  recordName: string;
  presentation: Exclude<ScreenPresentation, 'tab'>;
  children: (data: Data) => ReactElement;
}

/** Renders the screen of one record, or its loading, error or not-found state. */
export function QueryScreen<Data>({
  query,
  recordName,
  presentation,
  children,
}: QueryScreenProps<Data>) {
  const goBack = useGoBack();
  const isFocused = useIsFocused();

  // A screen that deletes its own record keeps showing it while it closes. A screen whose record
  // is deleted by another screen shows the not-found state.
  const [previousData, setPreviousData] = useState(query.data);
  const [lastData, setLastData] = useState(query.data);
  if (query.data !== previousData) {
    setPreviousData(query.data);
    if (query.data || !isFocused) setLastData(query.data);
  }
  const data = query.data ?? lastData;
  if (data) return children(data);

  const header = <ScreenHeader exit={presentation === 'modal' ? 'close' : 'back'} />;
  return (
    <Screen presentation={presentation} header={header}>
      {query.isPending && <LoadingState />}
      {query.isError && <ReadErrorState onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="help"
          title={`${recordName} not found`}
          message="It may have been deleted."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
