import {Info} from 'lucide-react';
import type {ReactNode} from 'react';
import {describeRequestError} from '../services/requestErrors';

interface NoticeProps {
  title: string;
  description: string;
  role?: 'alert' | 'status';
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function Notice({
  title,
  description,
  role = 'status',
  children,
}: NoticeProps) {
  return (
    <div className="card notice" role={role}>
      <Info />
      <div className="stack-tight">
        <strong>{title}</strong>
        <p className="secondary">{description}</p>
        {children && <div className="inline">{children}</div>}
      </div>
    </div>
  );
}

interface ErrorNoticeProps {
  title: string;
  error: Error | null;
  children?: ReactNode;
}

/** Describes a failed request. Renders nothing while `error` is null. */
export function ErrorNotice({title, error, children}: ErrorNoticeProps) {
  return (
    error && (
      <Notice
        role="alert"
        title={title}
        description={describeRequestError(error)}>
        {children}
      </Notice>
    )
  );
}
