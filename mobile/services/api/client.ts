import {
  ROUTES,
  type ReplyOf,
  type RequestOf,
  type RouteName,
  type SignOutReason,
  type Tokens,
} from '@ospiva/contract';

import type { TokenStore } from '@/services/device/types';
import { deviceModel } from '@/services/device-model';

import { failedWith, localFailure } from './failure';
import type { CallOptions, Transport } from './transport';

/** Calls the API as the signed-in user, renewing the access token when it has lapsed. */
export class ApiClient {
  /** Called when the server refuses the refresh token. Nothing else ends a session unasked. */
  onSessionEnded: (reason?: SignOutReason) => void = () => undefined;
  /** The keystore failed. Tokens that it could not store still serve until the app is closed. */
  onKeystoreError: (error: Error) => void = () => undefined;

  private tokens: Tokens | null = null;
  private refreshing: Promise<void> | null = null;
  /** Changes with every sign-in and sign-out, so that a late reply cannot cross between accounts. */
  private sessionNumber = 0;

  constructor(
    private readonly send: Transport,
    private readonly tokenStore: TokenStore,
  ) {}

  /** Takes up the stored tokens, and says whether there were any. */
  async restoreTokens(): Promise<boolean> {
    this.tokens = (await this.tokenStore.read().catch(this.onKeystoreError)) ?? null;
    return this.tokens !== null;
  }

  startSession(tokens: Tokens): Promise<void> {
    this.sessionNumber += 1;
    return this.saveTokens(tokens);
  }

  clearTokens(): Promise<void> {
    this.sessionNumber += 1;
    this.tokens = null;
    return this.tokenStore.clear().catch(this.onKeystoreError);
  }

  /** Ends the session on the server. It carries on after `clearTokens`, so nobody need wait for it. */
  async revokeSession(): Promise<void> {
    if (!this.tokens) return;
    const { tokens } = this;
    try {
      await this.send('signOut', {}, tokens.accessToken);
    } catch (error) {
      if (!failedWith(error, 'not_signed_in')) throw error;
      await this.send('signOut', {}, (await this.exchange(tokens)).accessToken);
    }
  }

  async call<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name> & CallOptions,
  ): Promise<ReplyOf<Name>> {
    const attempt = (): Promise<unknown> => this.send(name, request, this.tokens?.accessToken);
    const reply = ROUTES[name].access === 'anyone' ? attempt() : this.withRefresh(attempt);
    return (await reply) as ReplyOf<Name>;
  }

  private async withRefresh(attempt: () => Promise<unknown>): Promise<unknown> {
    const { tokens, sessionNumber } = this;
    if (!tokens) throw localFailure('not_signed_in', 'unsent');
    try {
      return await attempt();
    } catch (error) {
      if (!failedWith(error, 'not_signed_in')) throw error;
      if (this.tokens === tokens) {
        await (this.refreshing ??= this.refresh(tokens).finally(() => (this.refreshing = null)));
      }
      if (this.sessionNumber !== sessionNumber) throw error;
      return attempt();
    }
  }

  private async refresh(lapsed: Tokens): Promise<void> {
    try {
      const renewed = await this.exchange(lapsed);
      if (this.tokens === lapsed) await this.saveTokens(renewed);
    } catch (error) {
      if (this.tokens === lapsed && failedWith(error, 'not_signed_in')) {
        this.onSessionEnded(error.info.details?.reason as SignOutReason | undefined);
      }
      throw error;
    }
  }

  private exchange({ refreshToken }: Tokens): Promise<Tokens> {
    return this.call('refreshTokens', { body: { refreshToken, deviceModel } });
  }

  private saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    return this.tokenStore.write(this.tokens).catch(this.onKeystoreError);
  }
}
