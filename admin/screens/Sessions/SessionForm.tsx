import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {formatChapterText} from '../../../src/domain/admin/chapterText';
import {
  createSessionInput,
  type SessionInput,
} from '../../../src/domain/admin/sessionInput';
import type {Session} from '../../../src/domain/session';
import {RecordForm} from '../../components/RecordForm';
import {useMediaUpload} from '../../hooks/useMediaUpload';
import {useRecordId} from '../../hooks/useRecordId';
import {useWrite} from '../../hooks/useServerData';
import {AboutFields} from './AboutFields';
import {CaptionFields} from './CaptionFields';
import {ChapterFields} from './ChapterFields';
import {MediaFields} from './MediaFields';
import {
  createSessionFormSchema,
  type SessionFormValues,
} from './sessionFormSchema';

export function SessionForm({stored}: {stored?: Session}) {
  const sessionPath = `/sessions/${useRecordId(stored)}`;
  const save = useWrite<SessionInput>('PUT', sessionPath);
  const upload = useMediaUpload();
  const form = useForm<SessionFormValues, unknown, SessionInput>({
    resolver: zodResolver(createSessionFormSchema(stored)),
    defaultValues: {
      ...createSessionInput(stored),
      chapterText: formatChapterText(stored?.chapters ?? []),
    },
  });

  return (
    <FormProvider {...form}>
      <RecordForm
        save={save}
        saveLabel={stored?.published ? 'Save changes' : 'Save draft'}
        disabledReason={upload.file && 'You can save once the upload is done.'}
        hasChanges={form.formState.isDirty || Boolean(upload.file)}
        cancelPath={stored ? sessionPath : '/sessions'}
        savedPath={sessionPath}
        onSubmit={form.handleSubmit(input => save.mutate(input))}>
        <AboutFields />
        <MediaFields stored={stored} upload={upload} />
        {form.watch('mediaType') !== 'animated' && (
          <>
            <ChapterFields />
            <CaptionFields />
          </>
        )}
      </RecordForm>
    </FormProvider>
  );
}
