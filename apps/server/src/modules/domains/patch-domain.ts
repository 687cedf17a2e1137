import { FORWARDING_TYPES } from '@domain-manager/core/domains/domain-row';
import { pick } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import { applyDomainEdits, type DomainEdit } from './changes/change-domain';
import { getDomainAction, parseActionParams } from './changes/domain-action';

/** Declares the shape. Each action's `paramsSchema` has the rules of its fields. */
export const domainPatchSchema = z
  .strictObject({
    nameservers: z.array(z.string()),
    autoRenew: z.boolean(),
    locked: z.boolean(),
    groupId: z.string().nullable(),
    portfolioId: z.string().nullable(),
    notes: z.string(),
    forwardingUrl: z.string().nullable(),
    forwardingType: z.enum(FORWARDING_TYPES).nullable(),
    forwardingKeepsPath: z.boolean(),
    protectInUse: z
      .boolean()
      .describe('Refuse, with `domain_in_use`, a change that would stop a site or mail.'),
  })
  .partial();

type DomainPatch = z.output<typeof domainPatchSchema>;

/** The actions that the registry can refuse come first. */
const FIELDS_BY_ACTION: Record<string, (keyof DomainPatch)[]> = {
  set_nameservers: ['nameservers'],
  set_lock: ['locked'],
  set_forwarding: ['forwardingUrl', 'forwardingType', 'forwardingKeepsPath'],
  set_auto_renew: ['autoRenew'],
  assign_group: ['groupId'],
  assign_portfolio: ['portfolioId'],
  set_notes: ['notes'],
};

export async function patchDomain(
  context: Context,
  request: FastifyRequest,
  name: string,
  patch: DomainPatch,
): Promise<void> {
  const edits = Object.entries(FIELDS_BY_ACTION)
    .filter(([, fields]) => fields.some((field) => patch[field] !== undefined))
    .map(([actionName, fields]): DomainEdit => {
      const action = getDomainAction(context, actionName);
      const params = parseActionParams(action, pick(patch, fields));
      return { action, params, protectInUse: patch.protectInUse };
    });
  await applyDomainEdits(context, request, name, edits);
}
