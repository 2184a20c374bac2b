import { ROUTES, type ReplyOf, type RequestOf, type Route, type RouteName } from '@ospiva/contract';

import type { Context, UserContext } from '../../server/src/context';
import { signInVerifiedEmail } from '../../server/src/features/auth/service';
import { handlers } from '../../server/src/features/handlers';

type AnyHandler = (context: UserContext, input: object, request: object) => Promise<unknown>;

/** Someone in the demo town. They act through the real handlers, at whatever time `world.now` is. */
export class Resident {
  private constructor(
    private readonly world: Context,
    private profile: Pick<UserContext, 'user' | 'business'>,
  ) {}

  static async join(
    world: Context,
    email: string,
    body: RequestOf<'createProfile'>['body'],
  ): Promise<Resident> {
    const { profile } = await signInVerifiedEmail(world.db, email, world.now);
    const resident = new Resident(world, profile);
    await resident.call('createProfile', { body });
    resident.profile = (await world.db.users.findProfile(profile.user.id)) ?? profile;
    return resident;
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
