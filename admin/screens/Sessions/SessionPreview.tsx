import {type ComponentProps, useRef, useState} from 'react';
import {FOCUS_LABELS} from '../../../src/constants/labels';
import {formatClock} from '../../../src/domain/duration';
import type {Chapter, Session} from '../../../src/domain/session';
import {Notice} from '../../components/Notice';
import {QueryResult} from '../../components/QueryResult';
import {useMediaUrl} from '../../hooks/useServerData';
import {CHAPTER_KIND_LABELS} from './sessionLabels';

function ChapterRow({
  chapter,
  onSeek,
}: {
  chapter: Chapter;
  onSeek(positionSec: number): void;
}) {
  const {startSec, title, kind, loads = []} = chapter;
  const notes = [
    kind && CHAPTER_KIND_LABELS[kind],
    loads.map(area => FOCUS_LABELS[area]).join(', '),
  ];
  return (
    <li className="inline">
      <button
        type="button"
        className="chip"
        aria-label={`Go to ${formatClock(startSec)}, ${title}`}
        onClick={() => onSeek(startSec)}>
        {formatClock(startSec)}
      </button>
      <div className="grow-narrow">
        <p>{title}</p>
        <p className="secondary">{notes.filter(Boolean).join(' · ')}</p>
      </div>
    </li>
  );
}

interface PreviewPlayerProps {
  session: Session;
  url: string;
  onRetry(): void;
}

function PreviewPlayer({session, url, onRetry}: PreviewPlayerProps) {
  const {mediaType, posterUrl, captions, chapters} = session;
  const mediaRef = useRef<HTMLVideoElement>(null);
  const [positionSec, setPositionSec] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  function seekTo(targetSec: number) {
    if (mediaRef.current) {
      mediaRef.current.currentTime = targetSec;
    }
  }

  if (hasFailed) {
    return (
      <Notice
        role="alert"
        title="Couldn't play this recording"
        description="Check your connection, and that a link leads straight to an audio or video file.">
        <button type="button" className="button" onClick={onRetry}>
          Try again
        </button>
      </Notice>
    );
  }

  const mediaProps = {
    ref: mediaRef,
    src: url,
    controls: true,
    preload: 'metadata',
    onTimeUpdate: event => setPositionSec(event.currentTarget.currentTime),
    onError: () => setHasFailed(true),
  } satisfies ComponentProps<'audio'>;
  const caption = captions?.findLast(
    ({startSec, endSec}) => startSec <= positionSec && positionSec < endSec,
  );

  return (
    <>
      {mediaType === 'audio' && posterUrl && (
        <img className="poster" src={posterUrl} alt="" />
      )}
      {mediaType === 'audio' ? (
        <audio {...mediaProps} />
      ) : (
        <video {...mediaProps} poster={posterUrl} playsInline />
      )}
      {captions && <p className="caption">{caption?.text}</p>}
      {chapters && (
        <ol className="divided">
          {chapters.map(chapter => (
            <ChapterRow
              key={chapter.startSec}
              chapter={chapter}
              onSeek={seekTo}
            />
          ))}
        </ol>
      )}
    </>
  );
}

export function SessionPreview({session}: {session: Session}) {
  const query = useMediaUrl(session);
  return (
    <section className="card stack">
      <h2>Preview</h2>
      <QueryResult query={query} subject="the recording">
        {({url}) => (
          <PreviewPlayer
            key={query.dataUpdatedAt}
            session={session}
            url={url}
            onRetry={() => query.refetch()}
          />
        )}
      </QueryResult>
    </section>
  );
}
