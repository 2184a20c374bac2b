import type { Handlers } from '../../http/handler';
import { limitGuessing } from '../scanning';
import { presentStay } from './present';
import { changeStayDates, checkIn, findStay, voidStay } from './service';

export const stayHandlers = {
  checkIn: async (context, { body }) =>
    presentStay(context, await limitGuessing(context, checkIn(context, body))),

  getStay: async (context, { params }) =>
    presentStay(context, await findStay(context.db, context, params.id)),

  changeStayDates: async (context, { params, body }) =>
    presentStay(context, await changeStayDates(context, params.id, body)),

  voidStay: async (context, { params }) => presentStay(context, await voidStay(context, params.id)),
} satisfies Partial<Handlers>;
