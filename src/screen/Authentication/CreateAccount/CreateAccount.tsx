import {useNavigation} from '@react-navigation/native';
import {OfflineNotice} from '../../../components/Features/Connection/OfflineNotice';
import {FormScreen} from '../../../components/layout/FormScreen';
import {Button} from '../../../components/UI/Button';
import {FormField} from '../../../components/UI/FormField';
import {Notice} from '../../../components/UI/Notice';
import {TextButton} from '../../../components/UI/TextButton';
import {MIN_PASSWORD_LENGTH, signUpSchema} from '../../../domain/credentials';
import {useAuthForm} from '../../../hooks/Authentication/useAuthForm';
import {useAppDispatch} from '../../../redux/hooks';
import {signUp} from '../../../redux/thunks/account';
import {EMAIL_FIELD_PROPS} from '../emailFieldProps';

export function CreateAccount() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {form, submitForm, isSubmitting, formError} = useAuthForm(
    signUpSchema,
    {name: '', email: '', password: ''},
    values => dispatch(signUp(values)),
  );

  return (
    <FormScreen title="Create an account">
      <OfflineNotice description="Connect to create your account." />
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        isPassword
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {formError !== undefined && <Notice title={formError} />}
      <Button
        label="Create account"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <TextButton
        label="How we look after your data"
        isCentered
        onPress={() => navigation.navigate('Privacy')}
      />
    </FormScreen>
  );
}
