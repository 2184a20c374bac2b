import {
  ROUTES,
  type ReplyOf,
  type RequestOf,
  type RouteName,
  type Tokens,
} from '@ospiva/contract';

import type { TokenStore } from '@/services/device/types';

import { failedWith, localFailure } from './failure';
import type { CallOptions, Transport } from './transport';

/** Calls the API as the signed-in user, renewing the access token when it has lapsed. */
export class ApiClient {
  /** Called when the server refuses the refresh token. Nothing else ends a session unasked. */
  onSessionEnded: () => void = () => undefined;

  private tokens: Tokens | null = null;
  private renewal: Promise<void> | null = null;
  /** Changes with every sign-in and sign-out, so that a late reply cannot cross between accounts. */
  private era = 0;

  constructor(
    private readonly send: Transport,
    private readonly tokenStore: TokenStore,
  ) {}

  /** Takes up the stored tokens, and says whether there were any. */
  async resume(): Promise<boolean> {
    this.tokens = await this.tokenStore.read();
    return this.tokens !== null;
  }

  begin(tokens: Tokens): Promise<void> {
    this.era += 1;
    return this.keep(tokens);
  }

  end(): Promise<void> {
    this.era += 1;
    this.tokens = null;
    return this.tokenStore.clear();
  }

  async call<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name> & CallOptions,
  ): Promise<ReplyOf<Name>> {
    const attempt = (): Promise<unknown> => this.send(name, request, this.tokens?.accessToken);
    const reply = ROUTES[name].access === 'anyone' ? attempt() : this.renewing(attempt);
    return (await reply) as ReplyOf<Name>;
  }

  private async renewing(attempt: () => Promise<unknown>): Promise<unknown> {
    const { tokens, era } = this;
    if (!tokens) throw localFailure('not_signed_in', 'unsent');
    try {
      return await attempt();
    } catch (error) {
      if (!failedWith(error, 'not_signed_in')) throw error;
      if (this.tokens === tokens) {
        await (this.renewal ??= this.renew(tokens).finally(() => (this.renewal = null)));
      }
      if (this.era !== era) throw error;
      return attempt();
    }
  }

  private async renew(lapsed: Tokens): Promise<void> {
    try {
      const renewed = await this.call('refreshTokens', {
        body: { refreshToken: lapsed.refreshToken },
      });
      if (this.tokens === lapsed) await this.keep(renewed);
    } catch (error) {
      if (this.tokens === lapsed && failedWith(error, 'not_signed_in')) this.onSessionEnded();
      throw error;
    }
  }

  private keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    return this.tokenStore.write(this.tokens);
  }
}
