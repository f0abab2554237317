import {useEffect, useId, useRef} from 'react';
import {ErrorNotice} from './Notice';

export interface ConfirmationText {
  title: string;
  description: string;
  confirmLabel: string;
  dismissLabel: string;
}

interface ConfirmDialogProps extends ConfirmationText {
  isBusy?: boolean;
  error?: Error | null;
  onConfirm(): void;
  onDismiss(): void;
}

/** A modal that is open while it is mounted. */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  dismissLabel,
  isBusy = false,
  error = null,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} onClose={onDismiss}>
      <div className="stack-loose">
        <h2 id={titleId}>{title}</h2>
        <p className="secondary">{description}</p>
        <ErrorNotice title="That didn't work" error={error} />
        <div className="inline">
          <button
            type="button"
            className="button"
            disabled={isBusy}
            onClick={() => dialogRef.current?.close()}>
            {dismissLabel}
          </button>
          <button
            type="button"
            className="button primary"
            disabled={isBusy}
            onClick={onConfirm}>
            {confirmLabel}
          </button>
        </div>
      </div>
    </dialog>
  );
}
