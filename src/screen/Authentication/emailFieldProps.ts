import type {TextFieldProps} from '../../components/UI/TextField';

export const EMAIL_FIELD_PROPS: TextFieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the "username" field, not with "emailAddress".
  textContentType: 'username',
};
