import type {ReactNode} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {Screen} from '../Screen';
import {screenBodyStyles} from '../ScreenBody';
import {ScreenHeader} from '../ScreenHeader';
import {styles} from './styles';

/** Leaves room above the keyboard for a field's error and the submit button. */
const KEYBOARD_OFFSET = 130;

export function FormScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenBodyStyles.content, styles.content]}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
