import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Screen} from '../../../components/layout/Screen';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {AppText} from '../../../components/UI/AppText';
import {Button} from '../../../components/UI/Button';
import {GlowRing} from '../../../components/UI/GlowRing';
import {Icon} from '../../../components/UI/Icon';
import {SegmentedProgress} from '../../../components/UI/SegmentedProgress';
import {TextButton} from '../../../components/UI/TextButton';
import {useContainerSize} from '../../../hooks/General/useContainerSize';
import {useAnnouncement} from '../../../hooks/General/useAnnouncement';
import {useHardwareBack} from '../../../hooks/General/useHardwareBack';
import {useIsLargeText} from '../../../hooks/General/useIsLargeText';
import {useKeepAwake} from '../../../hooks/General/useKeepAwake';
import {GROUNDING_STEPS} from './steps';
import {styles} from './styles';

/** In less height, the illustration would push the instruction out of view. */
const MIN_ILLUSTRATED_HEIGHT = 440;

/** An eyes-open exercise with no timer: the user sets the pace. */
export function Grounding() {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const {height, onLayout} = useContainerSize();
  const isLargeText = useIsLargeText();
  const step = GROUNDING_STEPS[stepIndex] ?? GROUNDING_STEPS[0];
  const stepNumber = stepIndex + 1;
  const isLastStep = stepNumber === GROUNDING_STEPS.length;
  const goToPreviousStep =
    stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;

  useKeepAwake(true);
  useHardwareBack(goToPreviousStep);
  useAnnouncement(`${step.title}. ${step.instruction}`);
  // Remounting would also reset the scroll position, but a new live region is not announced.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [stepIndex]);

  function goToNextStep() {
    if (isLastStep) {
      // Also closes the break that was not helping.
      navigation.dispatch(StackActions.popToTop());
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  // With large text it scrolls, so that it never covers the instruction.
  const footer = (
    <ScreenFooter style={styles.footer}>
      <Button
        label={isLastStep ? 'Done' : 'Next'}
        onPress={goToNextStep}
        style={styles.action}
      />
      <TextButton
        label="Need urgent help?"
        isCentered
        onPress={() => navigation.navigate('Safety')}
        style={styles.action}
      />
    </ScreenFooter>
  );

  return (
    <Screen>
      <ScreenHeader
        title="Grounding"
        onLeadingPress={goToPreviousStep ?? undefined}
      />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        indicatorStyle="white"
        onLayout={onLayout}
        style={styles.fill}
        contentContainerStyle={styles.scrollContent}>
        <View style={styles.content}>
          <SegmentedProgress
            filledCount={stepNumber}
            segmentCount={GROUNDING_STEPS.length}
          />
          <View style={styles.step}>
            {height >= MIN_ILLUSTRATED_HEIGHT && !isLargeText && (
              <GlowRing size={160}>
                <Icon source={step.icon} size={44} />
              </GlowRing>
            )}
            <AppText variant="overline" color="accent">
              Step {stepNumber} of {GROUNDING_STEPS.length}
            </AppText>
            <View aria-live="polite" collapsable={false} style={styles.text}>
              <AppText role="heading" variant="title" isCentered>
                {step.title}
              </AppText>
              <AppText color="textSecondary" isCentered>
                {step.instruction}
              </AppText>
            </View>
          </View>
        </View>
        {isLargeText && footer}
      </ScrollView>
      {!isLargeText && footer}
    </Screen>
  );
}
