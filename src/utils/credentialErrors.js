import { getErrorCode, getErrorMessage } from './errors';

/** Forms check lengths first, so a field that the server still refuses has one possible cause. */
const getCredentialErrorCode = error => {
  const fields = error.data?.fields ?? {};
  if (fields.email) {
    return 'invalid_email';
  }
  return fields.password || fields.newPassword
    ? 'common_password'
    : getErrorCode(error);
};

/** Shows an API `error` beside the field that `fieldNamesByCode` gives for it, or throws it again. */
export const showCredentialError = (form, error, fieldNamesByCode) => {
  const code = getCredentialErrorCode(error);
  if (!fieldNamesByCode[code]) {
    throw error;
  }
  const message = getErrorMessage({ data: { code } });
  form.setError(fieldNamesByCode[code], { message }, { shouldFocus: true });
};
