import { BUILT_IN_TEMPLATES, type DnsTemplate } from '@domain-manager/core/dns/built-in-templates';
import { applyTemplateParamsSchema } from '@domain-manager/core/dns/dns-template-schema';
import { planTemplate } from '@domain-manager/core/dns/dns-templates';
import { z } from 'zod';
import type { ChangeScope } from '../../domains/changes/domain-action';
import { createRecordAction } from './create-record-action';

async function findTemplate(
  { transaction, userId }: ChangeScope,
  id: string,
): Promise<DnsTemplate | undefined> {
  if (!z.uuid().safeParse(id).success)
    return BUILT_IN_TEMPLATES.find((template) => template.id === id);
  return transaction
    .selectFrom('dnsTemplates')
    .select(['id', 'name', 'records'])
    .where('userId', '=', userId)
    .where('id', '=', id)
    .$castTo<DnsTemplate>()
    .executeTakeFirst();
}

export const applyDnsTemplateAction = createRecordAction({
  name: 'apply_dns_template',
  paramsSchema: applyTemplateParamsSchema,
  async createPlanner({ templateId, parameter }, scope) {
    // A missing template refuses only new changes, so that an undo still works after its deletion.
    const template = await findTemplate(scope, templateId);
    return (zone) =>
      template
        ? planTemplate(zone, template, parameter)
        : { ok: false, code: 'not_found', message: "We couldn't find this template." };
  },
});
