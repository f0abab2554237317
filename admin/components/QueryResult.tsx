import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorNotice} from './Notice';

export function Skeleton() {
  return (
    <div className="stack" role="progressbar" aria-label="Loading">
      <div className="card skeleton" />
      <div className="card skeleton" />
      <div className="card skeleton" />
    </div>
  );
}

interface QueryProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Couldn't load …". */
  subject: string;
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({query, subject}: QueryProps<unknown>) {
  return query.error ? (
    <ErrorNotice title={`Couldn't load ${subject}`} error={query.error}>
      <button type="button" className="button" onClick={() => query.refetch()}>
        Try again
      </button>
    </ErrorNotice>
  ) : (
    <Skeleton />
  );
}

/** Loaded data stays on screen when a refetch fails, so that a form is not discarded. */
export function QueryResult<Data>({
  query,
  subject,
  children,
}: QueryProps<Data> & {children(data: Data): ReactNode}) {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} subject={subject} />
  ) : (
    children(query.data)
  );
}
