import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { RdapRegistration } from '../../interfaces/rdap-client';

/** Excludes NUL and lone surrogates, which PostgreSQL would refuse for a whole batch. */
const textSchema = z
  .string()
  .trim()
  .regex(/^\P{C}{1,255}$/u);
const timestampSchema = z.iso
  .datetime({ offset: true })
  .pipe(z.coerce.date<string>().min(new Date(0)));

const entitySchema = z.object({
  roles: z.array(z.string()).optional(),
  // An RFC 7095 property is [name, parameters, type, value].
  vcardArray: z
    .tuple([z.literal('vcard'), z.array(z.array(z.unknown()))])
    .optional()
    .catch(undefined),
});

const domainSchema = z.object({
  objectClassName: z.literal('domain'),
  status: z.array(textSchema.toLowerCase()).nullish(),
  events: z.array(z.object({ eventAction: z.string(), eventDate: z.string().nullish() })).nullish(),
  nameservers: z.array(z.object({ ldhName: textSchema.toLowerCase().optional() })).nullish(),
  entities: z.array(entitySchema).nullish(),
});

type DomainReply = z.output<typeof domainSchema>;

function readEventDate({ events }: DomainReply, action: string): Date | null {
  const text = events?.find(({ eventAction }) => eventAction === action)?.eventDate;
  return timestampSchema.safeParse(text).data ?? null;
}

function readRegistrar({ entities }: DomainReply): string | null {
  const entity = entities?.find(({ roles }) => roles?.includes('registrar'));
  const name = entity?.vcardArray?.[1].find(([property]) => property === 'fn')?.[3];
  return textSchema.safeParse(name).data ?? null;
}

/** Reads an RFC 9083 domain object, without its contacts. Throws if `body` is anything else. */
export function parseDomainReply(body: unknown): RdapRegistration {
  const reply = domainSchema.parse(body);
  const hostnames = reply.nameservers?.map(({ ldhName }) => ldhName?.replace(/\.$/, ''));
  return {
    registrar: readRegistrar(reply),
    nameservers: hostnames ? uniq(compact(hostnames)).sort() : null,
    statuses: reply.status?.length ? reply.status : null,
    registeredAt: readEventDate(reply, 'registration'),
    transferredAt: readEventDate(reply, 'transfer'),
    expiresAt: readEventDate(reply, 'expiration'),
  };
}
