import type { ReactNode } from 'react';
import { describeError } from '@/hooks/notices';
import NeedsConnection from './NeedsConnection';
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
