import type { ReactNode } from 'react';
import { describeError, isMissing } from '@/hooks/notices';
import NeedsConnection from './NeedsConnection';
import { goBack } from './PageHeader';
import Spinner from './Spinner';
import StateMessage from './StateMessage';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Shows the data if there is any, even old; otherwise why there is none. */
export default function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <NeedsConnection />;
  if (!query.error) return <Spinner />;
  if (isMissing(query.error)) {
    return (
      <StateMessage
        icon="map-marker-question"
        title="This is not here"
        detail="It may have been removed, or the link is incomplete."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  const retry = { label: 'Try again', onPress: () => void query.refetch() };
  return (
    <StateMessage
      icon="alert-circle-outline"
      title="This did not load"
      detail={describeError(query.error)}
      action={retry}
    />
  );
}
