import { useTranslator } from '../../stores/settings';

const FIELDS = {
  missing_name: 'name',
  invalid_email: 'email',
  email_taken: 'email',
  missing_password: 'password',
  weak_password: 'password',
};

/** An account form's error as words under `name`, `email` or `password`, or else as `other`. */
export function useFieldErrors(error) {
  const { describeError } = useTranslator();
  const field = FIELDS[error?.code];
  return field ? { [field]: describeError(error) } : { other: error };
}
