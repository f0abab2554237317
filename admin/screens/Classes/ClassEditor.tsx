import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useParams} from 'react-router';
import {
  type ClassInput,
  createClassFormSchema,
} from '../../../src/domain/admin/classInput';
import {
  formatLocalTime,
  parseLocalTime,
} from '../../../src/domain/admin/classTime';
import type {LiveClass} from '../../../src/domain/liveClass';
import {TextField} from '../../components/Field';
import {Notice} from '../../components/Notice';
import {QueryResult} from '../../components/QueryResult';
import {RecordForm} from '../../components/RecordForm';
import {Screen} from '../../components/Screen';
import {useRecordId} from '../../hooks/useRecordId';
import {useClasses, useWrite} from '../../hooks/useServerData';
import {formatZonedStart, TIME_ZONE, TIME_ZONE_LABEL} from './timeZone';

const DEFAULT_DURATION_MIN = 45;

function ClassForm({stored}: {stored?: LiveClass}) {
  const save = useWrite<ClassInput>(
    'PUT',
    `/live-classes/${useRecordId(stored)}`,
  );
  const {
    register,
    handleSubmit,
    watch,
    formState: {errors, isDirty},
  } = useForm<ClassInput>({
    resolver: zodResolver(createClassFormSchema(stored, Date.now(), TIME_ZONE)),
    defaultValues: {
      title: stored?.title ?? '',
      startsAt: stored ? formatLocalTime(stored.startsAt, TIME_ZONE) : '',
      durationMin: stored?.durationMin ?? DEFAULT_DURATION_MIN,
      streamUrl: stored?.streamUrl ?? '',
    },
  });
  const {value: startsAt} = parseLocalTime(watch('startsAt'), TIME_ZONE);

  return (
    <RecordForm
      save={save}
      saveLabel="Save class"
      hasChanges={isDirty}
      cancelPath="/classes"
      onSubmit={handleSubmit(input => save.mutate(input))}>
      <section className="card stack-loose">
        <TextField label="Title" error={errors.title} {...register('title')} />
        <div className="grid">
          <TextField
            label={`Starts (${TIME_ZONE_LABEL})`}
            hint={startsAt && formatZonedStart(startsAt)}
            type="datetime-local"
            max="9999-12-31T23:59"
            error={errors.startsAt}
            {...register('startsAt')}
          />
          <TextField
            label="Length in minutes"
            type="number"
            inputMode="numeric"
            error={errors.durationMin}
            {...register('durationMin', {valueAsNumber: true})}
          />
        </div>
        <TextField
          label="Stream link"
          hint="The https link that Join opens."
          type="url"
          error={errors.streamUrl}
          {...register('streamUrl')}
        />
      </section>
    </RecordForm>
  );
}

export function NewClass() {
  return (
    <Screen title="New class">
      <ClassForm />
    </Screen>
  );
}

export function EditClass() {
  const {id} = useParams();
  return (
    <Screen title="Edit class">
      <QueryResult query={useClasses()} subject="this class">
        {({classes}) => {
          const stored = classes.find(liveClass => liveClass.id === id);
          return stored ? (
            <ClassForm stored={stored} />
          ) : (
            <Notice
              title="This class has been deleted"
              description="Open Live classes to see the schedule."
            />
          );
        }}
      </QueryResult>
    </Screen>
  );
}
