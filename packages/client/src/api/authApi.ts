import type { AuthResult, AuthTokens, LoginInput, SignUpInput } from '@kinbell/domain';

import type { HttpClient } from './httpClient';

export interface AuthApi {
  signUp(input: SignUpInput): Promise<AuthResult>;
  logIn(input: LoginInput): Promise<AuthResult>;
  refreshTokens(refreshToken: string): Promise<AuthTokens>;
}

export function createAuthApi(http: HttpClient): AuthApi {
  return {
    signUp: input => http.post('/auth/signup', input),
    logIn: input => http.post('/auth/login', input),
    refreshTokens: refreshToken => http.post('/auth/refresh', { refreshToken }),
  };
}
