import {Headphones, Video, Wind} from 'lucide-react';
import {Link} from 'react-router';
import {CATEGORY_LABELS} from '../../../src/constants/labels';
import type {SessionSummary} from '../../../src/domain/admin/sessionRecord';
import {CATEGORIES, type Category} from '../../../src/domain/session';
import {Notice} from '../../components/Notice';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useSessions} from '../../hooks/useServerData';
import {describeFormat} from './sessionLabels';

const MEDIA_TYPE_ICONS = {video: Video, audio: Headphones, animated: Wind};

function SessionRow({session}: {session: SessionSummary}) {
  const MediaTypeIcon = MEDIA_TYPE_ICONS[session.mediaType];
  return (
    <li>
      <Link className="card session-link" to={`/sessions/${session.id}`}>
        <div className="thumbnail">
          <MediaTypeIcon />
          {session.posterUrl && (
            <img src={session.posterUrl} alt="" loading="lazy" />
          )}
        </div>
        <div className="stack-tight">
          {!session.published && <p className="overline">Draft</p>}
          <strong>{session.title}</strong>
          <p className="secondary">{describeFormat(session)}</p>
        </div>
      </Link>
    </li>
  );
}

function CategorySection({
  category,
  sessions,
}: {
  category: Category;
  sessions: SessionSummary[];
}) {
  const categorySessions = sessions.filter(
    session => session.category === category,
  );
  return (
    categorySessions.length > 0 && (
      <section className="stack">
        <h2>{CATEGORY_LABELS[category].plural}</h2>
        <ul className="grid">
          {categorySessions.map(session => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ul>
      </section>
    )
  );
}

export function SessionList() {
  return (
    <Screen
      title="Sessions"
      createLink={{to: '/sessions/new', label: 'New session'}}>
      <QueryResult query={useSessions()} subject="the sessions">
        {({sessions}) =>
          sessions.length === 0 ? (
            <Notice
              title="No sessions yet"
              description="Choose New session. It stays a draft until you publish it."
            />
          ) : (
            CATEGORIES.map(category => (
              <CategorySection
                key={category}
                category={category}
                sessions={sessions}
              />
            ))
          )
        }
      </QueryResult>
    </Screen>
  );
}
