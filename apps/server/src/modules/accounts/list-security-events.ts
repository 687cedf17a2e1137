import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import { fetchPage, type Page, type PageQuery } from '../../infrastructure/http/pagination';
import { formatEventDetail } from './record-security-event';
import { SECURITY_EVENT_TYPES, type SecurityEventType } from './security-event-types';

export const securityEventSchema = z.object({
  id: z.number(),
  type: z.string(),
  title: z.string(),
  detail: z.string().nullable(),
  deviceName: z.string().nullable(),
  address: z.string().nullable(),
  createdAt: z.date(),
});

export async function listSecurityEvents(
  context: Context,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<z.infer<typeof securityEventSchema>>> {
  const page = await context.database.runAsUser(userId, (transaction) => {
    const query = transaction
      .selectFrom('securityEvents')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('id', 'desc')
      .$narrowType<{ type: SecurityEventType }>();
    return fetchPage(transaction, query, pageQuery);
  });
  const items = page.items.map((event) => ({
    ...event,
    title: SECURITY_EVENT_TYPES[event.type].title,
    detail: formatEventDetail(event),
  }));
  return { ...page, items };
}
