import { generatedApi } from './generated/endpoints';

// Sign-out completes on the phone even when the server does not answer.
const SIGN_OUT_TIMEOUT_MS = 3_000;

export const authApi = generatedApi.enhanceEndpoints({
  endpoints: {
    signOut: { extraOptions: { timeoutMs: SIGN_OUT_TIMEOUT_MS } },
  },
});

export const {
  useCheckResetCodeMutation,
  useRequestPasswordResetMutation,
  useResendCodeMutation,
  useResetPasswordMutation,
  useSignInMutation,
  useSignUpMutation,
  useVerifyEmailMutation,
} = authApi;
