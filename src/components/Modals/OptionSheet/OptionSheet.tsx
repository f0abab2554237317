import {ChoiceList} from '../../UI/ChoiceList';
import {Sheet, type SheetProps} from '../Sheet';

export interface OptionSheetProps<Value extends string | number> extends Omit<
  SheetProps,
  'children'
> {
  values: readonly Value[];
  labels: Record<NoInfer<Value>, string>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number>({
  values,
  labels,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ChoiceList
        groupLabel={sheetProps.title}
        role="radio"
        values={values}
        labels={labels}
        selectedValues={[selectedValue]}
        onPress={selectOption}
      />
    </Sheet>
  );
}
