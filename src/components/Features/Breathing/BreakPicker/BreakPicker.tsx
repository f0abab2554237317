import {useNavigation} from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {View} from 'react-native';
import {
  COMFORT_TITLE,
  describeComfortOptions,
} from '../../../../constants/breathingText';
import {
  BREAK_LENGTHS_SEC,
  type BreathingOptions,
} from '../../../../domain/breathing/options';
import {formatMinutes} from '../../../../domain/duration';
import type {ListedSession} from '../../../../domain/session';
import {TECHNIQUE_IDS} from '../../../../domain/techniqueIds';
import {ScreenBody} from '../../../layout/ScreenBody';
import {ScreenFooter} from '../../../layout/ScreenFooter';
import {AppText} from '../../../UI/AppText';
import {Button} from '../../../UI/Button';
import {ListRow} from '../../../UI/ListRow';
import {TextButton} from '../../../UI/TextButton';
import {ChipGroup} from '../ChipGroup';
import {TechniqueCard} from '../TechniqueCard';
import {styles} from './styles';

const DEFAULT_CAUTION = 'Keep it easy, and stop if you feel dizzy.';

interface BreakPickerProps {
  /** The catalogue session that opened the break. */
  session: ListedSession | undefined;
  options: BreathingOptions;
  onOptionsChange(changes: Partial<BreathingOptions>): void;
  onComfortPress(): void;
  onBegin(): void;
}

export function BreakPicker({
  session,
  options,
  onOptionsChange,
  onComfortPress,
  onBegin,
}: BreakPickerProps) {
  const navigation = useNavigation();
  return (
    <>
      <ScreenBody>
        {session?.description ? (
          <AppText color="textSecondary">{session.description}</AppText>
        ) : null}
        <View role="radiogroup" aria-label="Technique" style={styles.cards}>
          {TECHNIQUE_IDS.map(techniqueId => (
            <TechniqueCard
              key={techniqueId}
              rhythm={{...options, techniqueId}}
              isSelected={techniqueId === options.techniqueId}
              onPress={() => onOptionsChange({techniqueId})}
            />
          ))}
        </View>
        <ChipGroup
          groupLabel="Length"
          values={BREAK_LENGTHS_SEC}
          selectedValue={options.lengthSec}
          getLabel={formatMinutes}
          onSelect={lengthSec => onOptionsChange({lengthSec})}
        />
        {options.techniqueId === '4-7-8' && (
          <AppText variant="secondary" color="accent">
            4-7-8 runs in rounds of four breaths, with about 30 seconds of
            ordinary breathing between rounds.
          </AppText>
        )}
        <ListRow
          icon={SlidersHorizontal}
          title={COMFORT_TITLE}
          description={describeComfortOptions(options)}
          onPress={onComfortPress}
        />
        <View style={styles.caution}>
          <AppText variant="secondary" color="textSecondary">
            {session?.caution || DEFAULT_CAUTION}
          </AppText>
          <TextButton
            label="Practising safely"
            variant="secondary"
            onPress={() => navigation.navigate('Safety')}
          />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Begin" onPress={onBegin} />
      </ScreenFooter>
    </>
  );
}
