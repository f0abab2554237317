import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useParams, useSearchParams} from 'react-router';
import {
  type StepInput,
  stepInputSchema,
} from '../../../src/domain/admin/stepInput';
import {JOURNEY_MODULES, type JourneyStep} from '../../../src/domain/journey';
import {SelectField} from '../../components/Field';
import {Notice} from '../../components/Notice';
import {QueryResult} from '../../components/QueryResult';
import {RecordForm} from '../../components/RecordForm';
import {Screen} from '../../components/Screen';
import {useRecordId} from '../../hooks/useRecordId';
import {type Journey, useJourney, useWrite} from '../../hooks/useServerData';
import {describeFormat} from '../Sessions/sessionLabels';

/** The published sessions that no step other than `stepId` uses. */
function selectAvailableSessions({steps, sessions}: Journey, stepId: string) {
  const usedIds = new Set(
    steps.filter(({id}) => id !== stepId).map(({sessionId}) => sessionId),
  );
  return sessions.filter(({id, published}) => published && !usedIds.has(id));
}

function StepForm({journey, stored}: {journey: Journey; stored?: JourneyStep}) {
  const [searchParams] = useSearchParams();
  const stepId = useRecordId(stored);
  const save = useWrite<StepInput>('PUT', `/journey-steps/${stepId}`);
  const sessions = selectAvailableSessions(journey, stepId);
  const {register, handleSubmit, formState} = useForm<StepInput>({
    resolver: zodResolver(stepInputSchema),
    defaultValues: {
      moduleId: stored?.moduleId ?? searchParams.get('module') ?? '',
      sessionId: stored?.sessionId ?? '',
    },
  });

  return (
    <RecordForm
      save={save}
      saveLabel="Save step"
      hasChanges={formState.isDirty}
      cancelPath="/journey"
      onSubmit={handleSubmit(input => save.mutate(input))}>
      {sessions.length === 0 && (
        <Notice
          title="No session to add"
          description="Publish a session that isn't in the Journey yet, then come back."
        />
      )}
      <section className="card stack-loose">
        <SelectField
          label="Module"
          hint="A step joins a module at its end."
          error={formState.errors.moduleId}
          {...register('moduleId')}>
          {JOURNEY_MODULES.map(({id, title}) => (
            <option key={id} value={id}>
              {title}
            </option>
          ))}
        </SelectField>
        <SelectField
          label="Session"
          hint="Each published session can be used once."
          error={formState.errors.sessionId}
          {...register('sessionId')}>
          <option value="">Choose a session</option>
          {sessions.map(session => (
            <option key={session.id} value={session.id}>
              {session.title} ({describeFormat(session)})
            </option>
          ))}
        </SelectField>
      </section>
    </RecordForm>
  );
}

export function StepEditor() {
  const {id} = useParams();
  return (
    <Screen title={id ? 'Edit step' : 'New step'}>
      <QueryResult query={useJourney()} subject="the Journey">
        {journey => {
          const stored = journey.steps.find(step => step.id === id);
          return id && !stored ? (
            <Notice
              title="This step has been removed"
              description="Open Journey to see the current steps."
            />
          ) : (
            <StepForm journey={journey} stored={stored} />
          );
        }}
      </QueryResult>
    </Screen>
  );
}
