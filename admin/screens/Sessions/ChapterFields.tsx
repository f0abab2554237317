import {useRef} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {FOCUS_LABELS} from '../../../src/constants/labels';
import {
  copyChapterDetails,
  formatChapterText,
  parseChapterText,
} from '../../../src/domain/admin/chapterText';
import {PAIN_AREAS, toggleValue} from '../../../src/domain/answers';
import {type Chapter, CHAPTER_KINDS} from '../../../src/domain/session';
import {ChoiceGroup} from '../../components/ChoiceGroup';
import {TextAreaField} from '../../components/Field';
import type {SessionFormValues} from './sessionFormSchema';
import {CHAPTER_KIND_LABELS} from './sessionLabels';

function ChapterOptions({
  chapter,
  onChange,
}: {
  chapter: Chapter;
  onChange(chapter: Chapter): void;
}) {
  const {loads = []} = chapter;
  return (
    <fieldset className="inline spread">
      <legend>
        <strong>{formatChapterText([chapter])}</strong>
      </legend>
      <ChoiceGroup
        label="Kind"
        type="radio"
        options={[undefined, ...CHAPTER_KINDS]}
        selected={[chapter.kind]}
        getLabel={kind => (kind ? CHAPTER_KIND_LABELS[kind] : 'Practice')}
        onChoose={kind => onChange({...chapter, kind})}
      />
      <ChoiceGroup
        label="Puts load on"
        type="checkbox"
        options={PAIN_AREAS}
        selected={loads}
        getLabel={area => FOCUS_LABELS[area]}
        onChoose={area =>
          onChange({...chapter, loads: toggleValue(loads, area)})
        }
      />
    </fieldset>
  );
}

export function ChapterFields() {
  const {control} = useFormContext<SessionFormValues>();
  const text = useController({control, name: 'chapterText'});
  const {field: chapters, fieldState} = useController({
    control,
    name: 'chapters',
  });
  // Lets a line keep its options when it is cut and pasted back.
  const chaptersAtFocus = useRef(chapters.value);
  const parseError = text.fieldState.isTouched
    ? parseChapterText(text.field.value).error
    : undefined;

  function changeText(chapterText: string) {
    text.field.onChange(chapterText);
    const {value: parsed} = parseChapterText(chapterText);
    const previous = [...chaptersAtFocus.current, ...chapters.value];
    if (parsed) {
      chapters.onChange(copyChapterDetails(parsed, previous));
    }
  }

  return (
    <section className="card stack-loose">
      <h2>Chapters</h2>
      <TextAreaField
        label="Chapter list (optional)"
        hint="One a line, starting from 0:00, such as “2:30 Cat and cow”."
        rows={6}
        error={{message: parseError ?? fieldState.error?.message}}
        ref={chapters.ref}
        value={text.field.value}
        onFocus={() => (chaptersAtFocus.current = chapters.value)}
        onChange={event => changeText(event.target.value)}
        onBlur={text.field.onBlur}
      />
      {chapters.value.length > 0 && (
        <ol className="divided">
          {chapters.value.map((chapter, index) => (
            <li key={index}>
              <ChapterOptions
                chapter={chapter}
                onChange={changed =>
                  chapters.onChange(chapters.value.with(index, changed))
                }
              />
            </li>
          ))}
        </ol>
      )}
    </section>
  );
}
