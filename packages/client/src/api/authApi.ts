import type {
  Account,
  AccountDeletionInput,
  AccountUpdate,
  AuthResult,
  AuthTokens,
  EmailVerificationInput,
  LoginInput,
  PasswordResetInput,
  PasswordResetRequestInput,
  SignUpInput,
} from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface AuthApi {
  signUp(input: SignUpInput): Promise<AuthResult>;
  logIn(input: LoginInput): Promise<AuthResult>;
  logOut(refreshToken: string): Promise<void>;
  refreshTokens(refreshToken: string): Promise<AuthTokens>;
  verifyEmail(input: EmailVerificationInput): Promise<Account>;
  resendVerificationCode(): Promise<void>;
  requestPasswordReset(input: PasswordResetRequestInput): Promise<void>;
  resetPassword(input: PasswordResetInput): Promise<AuthResult>;
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
  deleteAccount(input: AccountDeletionInput): Promise<void>;
}

export function createAuthApi(http: HttpClient): AuthApi {
  return {
    signUp: input => http.post('/auth/signup', input),
    logIn: input => http.post('/auth/login', input),
    logOut: refreshToken => http.post('/auth/logout', { refreshToken }),
    refreshTokens: refreshToken => http.post('/auth/refresh', { refreshToken }),
    verifyEmail: input => http.post('/auth/verify-email', input),
    resendVerificationCode: () => http.post('/auth/resend-verification'),
    requestPasswordReset: input => http.post('/auth/forgot-password', input),
    resetPassword: input => http.post('/auth/reset-password', input),
    getAccount: () => http.get('/accounts/me'),
    updateAccount: update => http.patch('/accounts/me', update),
    deleteAccount: input => http.delete('/accounts/me', { data: input }),
  };
}
