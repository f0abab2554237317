import type {StackScreenProps} from '@react-navigation/stack';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import {useState} from 'react';
import {BreakFinished} from '../../../components/Features/Breathing/BreakFinished';
import {BreakPicker} from '../../../components/Features/Breathing/BreakPicker';
import {BreathGuide} from '../../../components/Features/Breathing/BreathGuide';
import {ComfortSheet} from '../../../components/Features/Breathing/ComfortSheet';
import {CueTones} from '../../../components/Features/Breathing/CueTones';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {IconButton} from '../../../components/UI/IconButton';
import type {RootStackParamList} from '../../../constants/routes';
import {TECHNIQUES} from '../../../domain/breathing/techniques';
import {useBreathingBreak} from '../../../hooks/Breathing/useBreathingBreak';

export function BreathingBreak({
  route,
}: StackScreenProps<RootStackParamList, 'BreathingBreak'>) {
  const {session, options, saveOptions, runner, run, startBreak, creditedDate} =
    useBreathingBreak(route.params?.sessionId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {areHapticsOn} = options;
  const isGuiding = run !== null && run.status !== 'finished';
  const pickerTitle = session?.title ?? 'Breathing break';

  return (
    <Screen>
      <ScreenHeader
        title={run ? TECHNIQUES[options.techniqueId].name : pickerTitle}
        leadingButton="close"
        trailing={
          isGuiding && (
            <IconButton
              role="switch"
              aria-checked={areHapticsOn}
              icon={areHapticsOn ? Vibrate : VibrateOff}
              label="Haptics"
              onPress={() => saveOptions({areHapticsOn: !areHapticsOn})}
            />
          )
        }
      />
      {run === null && (
        <BreakPicker
          session={session}
          options={options}
          onOptionsChange={saveOptions}
          onComfortPress={() => setIsSheetOpen(true)}
          onBegin={() => startBreak(options.lengthSec)}
        />
      )}
      {isGuiding && (
        <BreathGuide
          runner={runner}
          run={run}
          options={options}
          creditedDate={creditedDate}
          onComfortPress={() => setIsSheetOpen(true)}
        />
      )}
      {run?.status === 'finished' && (
        <BreakFinished
          creditedDate={creditedDate}
          onAnotherMinute={() => startBreak(60)}
        />
      )}
      {options.areTonesOn && run !== null && run.status !== 'paused' && (
        <CueTones runner={runner} />
      )}
      <ComfortSheet
        isOpen={isSheetOpen}
        options={options}
        onChange={saveOptions}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
