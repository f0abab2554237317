import {useIsMutating} from '@tanstack/react-query';
import {ArrowDown, ArrowUp, Pencil, Trash2} from 'lucide-react';
import {Link} from 'react-router';
import type {StepInput} from '../../../src/domain/admin/stepInput';
import type {JourneyStep} from '../../../src/domain/journey';
import {ConfirmButton} from '../../components/ConfirmButton';
import {ErrorNotice} from '../../components/Notice';
import {useWrite} from '../../hooks/useServerData';

const MOVES = [
  {direction: 'up', offset: -1, Icon: ArrowUp},
  {direction: 'down', offset: 1, Icon: ArrowDown},
];

interface StepRowProps {
  step: JourneyStep;
  title: string;
  position: number;
  stepCount: number;
}

export function StepRow({step, title, position, stepCount}: StepRowProps) {
  const {id, moduleId, sessionId} = step;
  const move = useWrite<StepInput>('PUT', `/journey-steps/${id}`);
  const deletion = useWrite('DELETE', `/journey-steps/${id}`);
  const isWriting = useIsMutating() > 0;

  return (
    <li className="stack">
      <div className="inline">
        <h3 className="grow">
          {position}. {title}
        </h3>
        <div className="inline">
          {MOVES.map(({direction, offset, Icon}) => {
            const order = position + offset;
            const canMove = !isWriting && order >= 1 && order <= stepCount;
            return (
              // Not `disabled`, which would drop the keyboard focus after each move.
              <button
                key={direction}
                type="button"
                className="icon-button"
                aria-label={`Move ${title} ${direction}`}
                aria-disabled={!canMove}
                onClick={() =>
                  canMove && move.mutate({moduleId, sessionId, order})
                }>
                <Icon />
              </button>
            );
          })}
          <Link
            className="icon-button"
            to={`/journey/${id}/edit`}
            aria-label={`Edit ${title}`}>
            <Pencil />
          </Link>
          <ConfirmButton
            className="icon-button"
            aria-label={`Remove ${title}`}
            confirmation={{
              title: `Remove “${title}” from the Journey?`,
              description: 'The session stays in the Library.',
              confirmLabel: 'Remove',
              dismissLabel: 'Keep it',
            }}
            onConfirm={deletion.mutateAsync}>
            <Trash2 />
          </ConfirmButton>
        </div>
      </div>
      <ErrorNotice title="Couldn't move this step" error={move.error} />
    </li>
  );
}
