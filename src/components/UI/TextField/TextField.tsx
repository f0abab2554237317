import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useAnnouncement} from '../../../hooks/General/useAnnouncement';
import {colors} from '../../../theme/tokens';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {styles} from './styles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isPassword,
  ...inputProps
}: TextFieldProps) {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondaryStrong" style={styles.caption}>
        {label}
      </AppText>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          secureTextEntry={isPassword && !isPasswordVisible}
          {...inputProps}
          style={[
            styles.input,
            isPassword && styles.passwordInput,
            error !== undefined && styles.invalidInput,
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
            variant="plain"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        )}
      </View>
      {/* `Text` ignores `aria-live` on Android. */}
      <View aria-live="polite" collapsable={false}>
        {message !== undefined && (
          <AppText
            variant="secondary"
            color={error ? 'accent' : 'textSecondary'}
            style={styles.caption}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}
