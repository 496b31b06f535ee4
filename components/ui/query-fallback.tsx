import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from './button';
import { LoadingState } from './loading-state';
import { MessageState } from './message-state';

interface QueryFallbackProps {
  query: UseQueryResult;
  /** Example: "Couldn't load your jobs". */
  errorTitle: string;
}

/** A query's loading or error state; nothing once it has succeeded. */
export function QueryFallback({ query, errorTitle }: QueryFallbackProps): ReactElement | null {
  if (query.isSuccess) return null;
  if (query.isPending) return <LoadingState />;
  return (
    <MessageState
      icon="alert-circle-outline"
      title={errorTitle}
      detail="Nothing has been lost. Try again, or restart the app."
    >
      <Button label="Try again" icon="refresh" onPress={() => void query.refetch()} />
    </MessageState>
  );
}
