import {Pencil, Trash2} from 'lucide-react';
import {Link} from 'react-router';
import {getClassStatus, type LiveClass} from '../../../src/domain/liveClass';
import {ConfirmButton} from '../../components/ConfirmButton';
import {ErrorNotice} from '../../components/Notice';
import {useWrite} from '../../hooks/useServerData';
import {formatZonedStart} from './timeZone';

const STATUS_LABELS: Partial<Record<LiveClass['status'], string>> = {
  live: 'Live now',
  cancelled: 'Cancelled',
};

export function ClassRow({liveClass}: {liveClass: LiveClass}) {
  const {id, title, startsAt, durationMin, streamUrl} = liveClass;
  const status = getClassStatus(liveClass, Date.now());
  const url = `/live-classes/${id}`;
  const cancellation = useWrite<{status: 'cancelled'}>('PATCH', url);
  const reinstatement = useWrite<{status: 'scheduled'}>('PATCH', url);
  const deletion = useWrite('DELETE', url);
  const canCancel = status === 'scheduled' || status === 'live';

  return (
    <li className="card stack">
      <div className="inline">
        <div className="grow stack-tight">
          {STATUS_LABELS[status] && (
            <p className="overline">{STATUS_LABELS[status]}</p>
          )}
          <h3>{title}</h3>
          <p className="secondary">
            {formatZonedStart(startsAt)} · {durationMin}&nbsp;min
          </p>
          <p className="secondary">{streamUrl}</p>
        </div>
        <div className="inline">
          {canCancel && (
            <ConfirmButton
              className="chip"
              confirmation={{
                title: `Cancel “${title}”?`,
                description:
                  'It stays in the app, marked as cancelled, and nobody can join it.',
                confirmLabel: 'Cancel class',
                dismissLabel: 'Keep it',
              }}
              onConfirm={() => cancellation.mutateAsync({status: 'cancelled'})}>
              Cancel class
            </ConfirmButton>
          )}
          {status === 'cancelled' && (
            <button
              type="button"
              className="chip"
              disabled={reinstatement.isPending}
              onClick={() => reinstatement.mutate({status: 'scheduled'})}>
              Reinstate
            </button>
          )}
          <Link
            className="icon-button"
            to={`/classes/${id}/edit`}
            aria-label={`Edit ${title}`}>
            <Pencil />
          </Link>
          <ConfirmButton
            className="icon-button"
            aria-label={`Delete ${title}`}
            confirmation={{
              title: `Delete “${title}”?`,
              description: canCancel
                ? 'It will disappear and nobody will be told. To let people know, cancel it instead.'
                : "This can't be undone.",
              confirmLabel: 'Delete',
              dismissLabel: 'Keep it',
            }}
            onConfirm={deletion.mutateAsync}>
            <Trash2 />
          </ConfirmButton>
        </div>
      </div>
      <ErrorNotice
        title="Couldn't reinstate this class"
        error={reinstatement.error}
      />
    </li>
  );
}
