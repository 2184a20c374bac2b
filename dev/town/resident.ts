import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { ROUTES, type ReplyOf, type RequestOf, type Route, type RouteName } from '@ospiva/contract';

import type { Context, UserContext } from '../../server/src/context';
import { handlers } from '../../server/src/features/handlers';

type AnyHandler = (context: UserContext, input: object, request: object) => Promise<unknown>;

/** Someone in the demo town. They act through the real handlers, at whatever time `world.now` is. */
export class Resident {
  private constructor(
    private readonly world: Context,
    private readonly profile: Pick<UserContext, 'user' | 'business'>,
  ) {}

  /** It opens no session, which would show among the account's signed-in phones. */
  static async of(world: Context, email: string): Promise<Resident> {
    const { users } = world.db;
    const id = await users.findOrCreate({ id: randomUUID(), email, createdAt: world.now });
    const profile = await users.findProfile(id);
    assert(profile);
    return new Resident(world, profile);
  }

  static async join(
    world: Context,
    email: string,
    body: RequestOf<'createProfile'>['body'],
  ): Promise<Resident> {
    await (await Resident.of(world, email)).call('createProfile', { body });
    return Resident.of(world, email);
  }

  get businessId(): string {
    return this.profile.business?.id ?? '';
  }

  get customerCode(): string {
    return this.profile.user.customerCode ?? '';
  }

  async call<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name> & { body?: unknown },
    uploadPath?: string,
  ): Promise<ReplyOf<Name>> {
    const route: Route = ROUTES[name];
    const session = { sessionId: '', idempotencyKey: null };
    const reply = await (handlers[name] as AnyHandler)(
      { ...this.world, ...this.profile, ...session },
      { ...request, body: route.body?.parse(request.body) },
      { body: request.body, file: { path: uploadPath } },
    );
    return reply as ReplyOf<Name>;
  }
}
