import {COMFORT_TITLE, PACE_LABELS} from '../../../../constants/breathingText';
import {
  PACES,
  type BreathingOptions,
} from '../../../../domain/breathing/options';
import {getBreathSec} from '../../../../domain/breathing/techniques';
import {Sheet} from '../../../Modals/Sheet';
import {AppText} from '../../../UI/AppText';
import {SwitchRow} from '../../../UI/SwitchRow';
import {ChipGroup} from '../ChipGroup';

interface ComfortSheetProps {
  isOpen: boolean;
  options: BreathingOptions;
  onChange(changes: Partial<BreathingOptions>): void;
  onClose(): void;
}

export function ComfortSheet({
  isOpen,
  options,
  onChange,
  onClose,
}: ComfortSheetProps) {
  return (
    <Sheet title={COMFORT_TITLE} isOpen={isOpen} onClose={onClose}>
      <ChipGroup
        groupLabel="Pace"
        values={PACES}
        selectedValue={options.pace}
        getLabel={pace => PACE_LABELS[pace]}
        onSelect={pace => onChange({pace})}
      />
      <AppText variant="secondary" color="textSecondary">
        Each breath takes {getBreathSec(options)} seconds.
      </AppText>
      <SwitchRow
        label="Skip the holds"
        description="If holding your breath feels uneasy"
        isOn={options.areHoldsSkipped}
        onChange={areHoldsSkipped => onChange({areHoldsSkipped})}
      />
      <SwitchRow
        label="Haptics"
        description="Feel each step, with your eyes closed"
        isOn={options.areHapticsOn}
        onChange={areHapticsOn => onChange({areHapticsOn})}
      />
      <SwitchRow
        label="Sound"
        description="Soft tones. Your music keeps playing"
        isOn={options.areTonesOn}
        onChange={areTonesOn => onChange({areTonesOn})}
      />
    </Sheet>
  );
}
