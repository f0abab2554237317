import {useId} from 'react';

interface ChoiceGroupProps<Value> {
  label: string;
  type: 'radio' | 'checkbox';
  options: readonly Value[];
  selected: readonly Value[];
  getLabel(option: Value): string;
  onChoose(option: NoInfer<Value>): void;
}

export function ChoiceGroup<Value>({
  label,
  type,
  options,
  selected,
  getLabel,
  onChoose,
}: ChoiceGroupProps<Value>) {
  const name = useId();
  return (
    <fieldset>
      <legend className="field-label">{label}</legend>
      <div className="inline">
        {options.map(option => (
          <label key={getLabel(option)} className="chip">
            <input
              className="hidden-input"
              type={type}
              name={name}
              checked={selected.includes(option)}
              onChange={() => onChoose(option)}
            />
            {getLabel(option)}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
