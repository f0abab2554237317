import {Plus} from 'lucide-react';
import {Link} from 'react-router';
import {selectModuleSteps} from '../../../src/domain/admin/stepInput';
import {JOURNEY_MODULES, type JourneyModule} from '../../../src/domain/journey';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {type Journey, useJourney} from '../../hooks/useServerData';
import {StepRow} from './StepRow';

function ModuleSection({
  module,
  journey,
}: {
  module: JourneyModule;
  journey: Journey;
}) {
  const steps = selectModuleSteps(journey.steps, module.id);
  const getTitle = (sessionId: string) =>
    journey.sessions.find(({id}) => id === sessionId)?.title ??
    'Missing session';

  return (
    <section className="card stack" aria-label={module.title}>
      <div className="inline">
        <div className="grow-narrow">
          <p className="overline">Module {module.order}</p>
          <h2>{module.title}</h2>
        </div>
        <Link
          className="chip"
          to={`/journey/new?module=${module.id}`}
          aria-label={`Add step to ${module.title}`}>
          <Plus />
          Add step
        </Link>
      </div>
      {steps.length === 0 ? (
        <p className="secondary">
          No steps yet. People go straight on to the next module.
        </p>
      ) : (
        <ol className="divided">
          {steps.map((step, index) => (
            <StepRow
              key={step.id}
              step={step}
              title={getTitle(step.sessionId)}
              position={index + 1}
              stepCount={steps.length}
            />
          ))}
        </ol>
      )}
    </section>
  );
}

export function StepList() {
  return (
    <Screen
      title="Journey"
      subtitle="Each step opens when the one before it is complete.">
      <QueryResult query={useJourney()} subject="the Journey">
        {journey => (
          <div className="stack">
            {JOURNEY_MODULES.map(module => (
              <ModuleSection
                key={module.id}
                module={module}
                journey={journey}
              />
            ))}
          </div>
        )}
      </QueryResult>
    </Screen>
  );
}
