import { nameSchema } from '@domain-manager/core/names/name-schema';
import type { Api } from '@domain-manager/server/infrastructure/http/api';
import { ProblemError } from '@domain-manager/server/infrastructure/http/problem';
import { kebabCase } from 'es-toolkit';
import { z } from 'zod';
import type { ConnectionSettings } from './connection-simulator';
import type { OtherRegistrarActions } from './transfer-commands';

const connectionSettingsSchema = z.object({
  latencyMs: z.number().min(0).max(600_000).optional(),
  connectionCount: z.int().min(1).max(100_000).optional(),
});

export function registerRegistryRoutes(
  api: Api,
  settings: ConnectionSettings,
  actions: OtherRegistrarActions,
): void {
  api.put('/dev/registry', { schema: { body: connectionSettingsSchema } }, ({ body }) => {
    const { latencyMs, connectionCount } = Object.assign(settings, body);
    return { latencyMs, connectionCount };
  });
  for (const [actionName, runAction] of Object.entries(actions)) {
    api.post(
      `/dev/registry/${kebabCase(actionName)}`,
      { schema: { body: z.object({ name: nameSchema }) } },
      async ({ body }) => {
        const { error } = await runAction(body.name);
        if (error) throw new ProblemError(409, error.code, error.message);
        return { name: body.name };
      },
    );
  }
}
