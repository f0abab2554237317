import {type ComponentProps, type ReactNode, useEffect} from 'react';
import {Link, useBeforeUnload, useBlocker, useNavigate} from 'react-router';
import {ConfirmDialog} from './ConfirmDialog';
import {ErrorNotice} from './Notice';

interface RecordFormProps {
  save: {isPending: boolean; isSuccess: boolean; error: Error | null};
  saveLabel: string;
  /** If set, saving is disabled and this says why. */
  disabledReason?: string;
  hasChanges: boolean;
  cancelPath: string;
  /** Defaults to `cancelPath`. */
  savedPath?: string;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  children: ReactNode;
}

/** Navigates away once the save succeeds. Any other way of leaving with changes asks first. */
export function RecordForm({
  save,
  saveLabel,
  disabledReason,
  hasChanges,
  cancelPath,
  savedPath = cancelPath,
  onSubmit,
  children,
}: RecordFormProps) {
  const navigate = useNavigate();
  const hasUnsavedChanges = hasChanges && !save.isSuccess;
  const blocker = useBlocker(hasUnsavedChanges);

  useBeforeUnload(event => {
    if (hasUnsavedChanges) {
      event.preventDefault();
    }
  });

  useEffect(() => {
    if (save.isSuccess) {
      navigate(savedPath, {replace: true});
    }
  }, [save.isSuccess, navigate, savedPath]);

  return (
    <form className="stack-loose" noValidate onSubmit={onSubmit}>
      <fieldset className="stack" disabled={save.isPending}>
        {children}
      </fieldset>
      <ErrorNotice
        title="Couldn't save. Your changes are still here."
        error={save.error}
      />
      <div className="inline">
        <button
          type="submit"
          className="button primary"
          disabled={save.isPending || Boolean(disabledReason)}>
          {save.isPending ? 'Saving…' : saveLabel}
        </button>
        <Link className="button" to={cancelPath}>
          Cancel
        </Link>
        {disabledReason && <p className="secondary">{disabledReason}</p>}
      </div>
      {blocker.state === 'blocked' && (
        <ConfirmDialog
          title="Leave without saving?"
          description="Your changes will be lost."
          confirmLabel="Leave"
          dismissLabel="Keep editing"
          onConfirm={blocker.proceed}
          onDismiss={blocker.reset}
        />
      )}
    </form>
  );
}
