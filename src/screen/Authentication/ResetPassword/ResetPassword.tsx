import type {StackScreenProps} from '@react-navigation/stack';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {OfflineNotice} from '../../../components/Features/Connection/OfflineNotice';
import {FormScreen} from '../../../components/layout/FormScreen';
import {AppText} from '../../../components/UI/AppText';
import {Button} from '../../../components/UI/Button';
import {EmptyState} from '../../../components/UI/EmptyState';
import {FormField} from '../../../components/UI/FormField';
import {Notice} from '../../../components/UI/Notice';
import type {RootStackParamList} from '../../../constants/routes';
import {useServices} from '../../../context/ServicesContext';
import {passwordResetSchema} from '../../../domain/credentials';
import {useAuthForm} from '../../../hooks/Authentication/useAuthForm';
import {EMAIL_FIELD_PROPS} from '../emailFieldProps';

const TITLE = 'Reset your password';

export function ResetPassword({
  navigation,
  route,
}: StackScreenProps<RootStackParamList, 'ResetPassword'>) {
  const {auth} = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const {form, submitForm, isSubmitting, formError} = useAuthForm(
    passwordResetSchema,
    {email: route.params?.email ?? ''},
    async ({email}) => {
      await auth.sendPasswordReset(email);
      setRecipient(email);
    },
  );

  if (recipient !== null) {
    return (
      <FormScreen title={TITLE}>
        <EmptyState
          icon={MailCheck}
          title="Check your email"
          description={`If ${recipient} has an account, a link to choose a new password is on its way.`}
          action={{
            label: 'Back to sign in',
            onPress: () => navigation.popTo('SignIn'),
          }}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen title={TITLE}>
      <OfflineNotice description="Connect to get your link." />
      <AppText color="textSecondary">
        We'll email you a link to choose a new password.
      </AppText>
      <FormField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {formError !== undefined && <Notice title={formError} />}
      <Button
        label="Send reset link"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
