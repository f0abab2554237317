import {useNavigation} from '@react-navigation/native';
import {OfflineNotice} from '../../../components/Features/Connection/OfflineNotice';
import {FormScreen} from '../../../components/layout/FormScreen';
import {Button} from '../../../components/UI/Button';
import {FormField} from '../../../components/UI/FormField';
import {Notice} from '../../../components/UI/Notice';
import {TextButton} from '../../../components/UI/TextButton';
import {signInSchema} from '../../../domain/credentials';
import {useAuthForm} from '../../../hooks/Authentication/useAuthForm';
import {useAppDispatch} from '../../../redux/hooks';
import {signIn} from '../../../redux/thunks/account';
import {EMAIL_FIELD_PROPS} from '../emailFieldProps';

export function SignInForm() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {form, submitForm, isSubmitting, formError} = useAuthForm(
    signInSchema,
    {email: '', password: ''},
    values => dispatch(signIn(values)),
  );

  return (
    <FormScreen title="Welcome back">
      <OfflineNotice description="Connect to sign in." />
      <FormField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {formError !== undefined && <Notice title={formError} />}
      <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
      <TextButton
        label="Forgot password"
        isCentered
        onPress={() =>
          navigation.navigate('ResetPassword', {email: form.getValues('email')})
        }
      />
    </FormScreen>
  );
}
