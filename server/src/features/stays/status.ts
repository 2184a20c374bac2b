import { stayStatus, type StayStatus } from '@ospiva/contract';

import type { LodgingRecord, StayTiming } from './records';
import { dayIn } from '../../zones';

export type Lodging = LodgingRecord & { status: StayStatus };

export function withStatus<Stay extends StayTiming>(
  stay: Stay,
  now: Date,
): Stay & { status: StayStatus } {
  return { ...stay, status: stayStatus(stay, dayIn(now, stay.timeZone)) };
}
