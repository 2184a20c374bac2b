import {
  CLOSED_BUSINESS_NAME,
  type Business,
  type BusinessLabel,
  type BusinessSummary,
} from '@ospiva/contract';

import { reopeningDay } from './opening';
import type { BusinessLabelRecord, BusinessRecord, BusinessSummaryRecord } from './records';
import type { Context } from '../../context';

export function presentBusinessLabel(
  { publicUrl }: Context,
  { id, name, category, logoId, closed }: BusinessLabelRecord,
): BusinessLabel {
  return {
    id,
    name: closed ? CLOSED_BUSINESS_NAME : name,
    category,
    logoUrl: logoId && `${publicUrl}/logos/${logoId}`,
    closed,
  };
}

export function presentBusiness(context: Context, business: BusinessRecord): Business;
export function presentBusiness(context: Context, summary: BusinessSummaryRecord): BusinessSummary;
export function presentBusiness(context: Context, business: BusinessSummaryRecord): object {
  const { name, logoUrl } = presentBusinessLabel(context, business);
  const presented = {
    logoUrl,
    coverUrl: business.coverId && `${context.publicUrl}/covers/${business.coverId}`,
    ...business,
  };
  return Object.assign(presented, { name, closedUntil: reopeningDay(business, context.now) });
}
