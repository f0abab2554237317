import {useController, useFormContext} from 'react-hook-form';
import {CATEGORY_LABELS, FOCUS_LABELS} from '../../../src/constants/labels';
import {toggleValue} from '../../../src/domain/answers';
import {CATEGORIES, FOCUS_TAGS} from '../../../src/domain/session';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {TextAreaField, TextField} from '../../components/Field';
import type {SessionFormValues} from './sessionFormSchema';

export function AboutFields() {
  const {
    control,
    register,
    formState: {errors},
  } = useFormContext<SessionFormValues>();
  const {field: category} = useController({control, name: 'category'});
  const {field: focusTags} = useController({control, name: 'focusTags'});

  return (
    <section className="card stack-loose">
      <h2>About</h2>
      <TextField label="Title" error={errors.title} {...register('title')} />
      <ChoiceGroup
        label="Category"
        type="radio"
        options={CATEGORIES}
        selected={[category.value]}
        getLabel={option => CATEGORY_LABELS[option].singular}
        onChoose={category.onChange}
      />
      <ChoiceGroup
        label="Focus (optional)"
        type="checkbox"
        options={FOCUS_TAGS}
        selected={focusTags.value}
        getLabel={tag => FOCUS_LABELS[tag]}
        onChoose={tag => focusTags.onChange(toggleValue(focusTags.value, tag))}
      />
      <TextAreaField
        label="Description (optional)"
        hint="Say that a practice may help, never that it treats or cures."
        rows={4}
        error={errors.description}
        {...register('description')}
      />
      <TextAreaField
        label="Caution (optional)"
        hint="Shown before the session starts."
        rows={2}
        error={errors.caution}
        {...register('caution')}
      />
      <div className="grid">
        <TextField
          label="Props (optional)"
          hint="Such as “a mat and a folded blanket”."
          error={errors.props}
          {...register('props')}
        />
        <TextField
          label="Picture link (optional)"
          hint="Without one, the app draws its own artwork."
          type="url"
          error={errors.posterUrl}
          {...register('posterUrl')}
        />
      </div>
    </section>
  );
}
