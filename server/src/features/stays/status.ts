import { stayStatus, type StayStatus } from '@ospiva/contract';

import type { StayTiming } from './records';
import { dayIn } from '../../zones';

export function statusAt(stay: StayTiming, now: Date): StayStatus {
  return stayStatus(stay, dayIn(now, stay.timeZone));
}
