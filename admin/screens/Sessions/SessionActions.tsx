import {Link, Navigate} from 'react-router';
import type {Session} from '../../../src/domain/session';
import {ConfirmButton} from '../../components/ConfirmButton';
import {ErrorNotice} from '../../components/Notice';
import {useWrite} from '../../hooks/useServerData';

export function SessionActions({session}: {session: Session}) {
  const {id, title, published} = session;
  const publication = useWrite<{published: boolean}>(
    'PATCH',
    `/sessions/${id}`,
  );
  const deletion = useWrite('DELETE', `/sessions/${id}`);

  if (deletion.isSuccess) {
    return <Navigate to="/sessions" replace />;
  }
  return (
    <>
      <section className="card inline">
        <div className="grow stack-tight" role="status">
          <p className="overline">{published ? 'Published' : 'Draft'}</p>
          <p className="secondary">
            {published
              ? 'Everyone can find it in the Library.'
              : 'Only instructors can see it.'}
          </p>
        </div>
        <div className="inline">
          <button
            type="button"
            className={published ? 'button' : 'button primary'}
            disabled={publication.isPending}
            onClick={() => publication.mutate({published: !published})}>
            {published ? 'Unpublish' : 'Publish'}
          </button>
          <Link className="button" to={`/sessions/${id}/edit`}>
            Edit
          </Link>
          <ConfirmButton
            className="button"
            confirmation={{
              title: `Delete “${title}”?`,
              description:
                "This can't be undone. People who practised it keep those days on their calendar.",
              confirmLabel: 'Delete',
              dismissLabel: 'Keep it',
            }}
            onConfirm={deletion.mutateAsync}>
            Delete
          </ConfirmButton>
        </div>
      </section>
      <ErrorNotice
        title={published ? "Couldn't unpublish" : "Couldn't publish"}
        error={publication.error}
      />
    </>
  );
}
