import {useParams} from 'react-router';
import {CATEGORY_LABELS, FOCUS_LABELS} from '../../../src/constants/labels';
import {TECHNIQUES} from '../../../src/domain/breathing/techniques';
import {formatCount} from '../../../src/domain/quantity';
import type {Session} from '../../../src/domain/session';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useSession} from '../../hooks/useServerData';
import {SessionActions} from './SessionActions';
import {describeFormat} from './sessionLabels';
import {SessionPreview} from './SessionPreview';

function DetailList({session}: {session: Session}) {
  const details = {
    Category: CATEGORY_LABELS[session.category].singular,
    Format: describeFormat(session),
    Technique: session.techniqueId && TECHNIQUES[session.techniqueId].name,
    Focus: session.focusTags.map(tag => FOCUS_LABELS[tag]).join(', '),
    Description: session.description,
    Props: session.props,
    Caution: session.caution,
    Captions:
      session.captions && formatCount(session.captions.length, 'caption'),
  };
  return (
    <section className="card stack">
      <h2>Details</h2>
      <dl className="details stack">
        {Object.entries(details).map(
          ([label, text]) =>
            text && (
              <div key={label}>
                <dt className="secondary">{label}</dt>
                <dd>{text}</dd>
              </div>
            ),
        )}
      </dl>
    </section>
  );
}

export function SessionDetails() {
  const {id = ''} = useParams();
  const query = useSession(id);
  return (
    <Screen
      title={query.data?.session.title ?? 'Session'}
      backLink={{to: '/sessions', label: 'All sessions'}}>
      <QueryResult query={query} subject="this session">
        {({session}) => (
          <div className="stack">
            <SessionActions session={session} />
            {session.mediaUrl && <SessionPreview session={session} />}
            <DetailList session={session} />
          </div>
        )}
      </QueryResult>
    </Screen>
  );
}
