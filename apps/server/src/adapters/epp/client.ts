import type { Element } from '@xmldom/xmldom';
import type { Logger } from 'pino';
import type { CallOptions, RegistryCapabilities } from '../../interfaces/registry';
import { createCommandScheduler } from '../registry/command-scheduler';
import { isRefusal, ProviderError } from '../registry/provider';
import type { EppSettings } from '../registry/registry-settings';
import { EppResultError, RESULT_CODES, type EppResponse } from './response';
import { openSession, type EppSession } from './session';
import { findText, type Content, type Prefix } from './xml';

/** Registries lock an account after repeated failed logins. */
const REFUSED_LOGIN_DELAY_MS = 60_000;

/** A bounded pool of sessions, which are opened on demand. */
export interface EppClient {
  settings: EppSettings;
  /** Identifies us in `clID` and `reID` elements. */
  registrarId: string;
  /** Rejects with `ProviderError` unless the result code is below 2000. */
  send(command: Element, options?: CallOptions, ...extensions: Content[]): Promise<EppResponse>;
  /** Like `send`, for a command whose response has no data. */
  execute(...args: Parameters<EppClient['send']>): Promise<{ registryId: string }>;
  supportsService(prefix: Prefix, options?: CallOptions): Promise<boolean>;
  close(): Promise<void>;
}

export function getRateLimits({
  commandsPerSecond,
}: EppSettings): RegistryCapabilities['rateLimits'] {
  return commandsPerSecond ? [{ commandCount: commandsPerSecond, intervalSeconds: 1 }] : [];
}

export function createEppClient(settings: EppSettings, logger: Logger): EppClient {
  const scheduler = createCommandScheduler(settings.connectionCount, getRateLimits(settings));
  const idleSessions: EppSession[] = [];
  let services: ReadonlySet<Prefix> | undefined;
  let refusedLogin: { error: ProviderError; retryAt: number } | undefined;

  async function acquireSession(): Promise<EppSession> {
    for (let session = idleSessions.pop(); session; session = idleSessions.pop()) {
      if (await session.stopKeepAlive()) return session;
    }
    if (refusedLogin && Date.now() < refusedLogin.retryAt) throw refusedLogin.error;
    try {
      const session = await openSession(settings);
      services = session.services;
      return session;
    } catch (error) {
      logger.error({ err: error }, 'Cannot open an EPP session');
      if (!(error instanceof ProviderError)) throw new ProviderError('unavailable');
      refusedLogin = { error, retryAt: Date.now() + REFUSED_LOGIN_DELAY_MS };
      throw error;
    }
  }

  function runInSession<Result>(
    run: (session: EppSession) => Promise<Result> | Result,
    options?: CallOptions,
  ): Promise<Result> {
    return scheduler.schedule(async () => {
      const session = await acquireSession();
      try {
        return await run(session);
      } finally {
        session.startKeepAlive();
        idleSessions.push(session);
      }
    }, options?.priority);
  }

  const client: EppClient = {
    settings,
    registrarId: settings.registrarId ?? settings.clientId,
    send: (command, options, ...extensions) =>
      runInSession(async (session) => {
        const response = await session
          .sendCommand(command, ...extensions)
          .catch((error: unknown) => {
            logger.warn({ err: error, command: command.localName }, 'EPP command got no response');
            throw new ProviderError('timeout');
          });
        const { resultCode, registryId } = response;
        if (resultCode < RESULT_CODES.firstFailure) return response;
        const error = new EppResultError(response, findText(command, 'domain:pw'));
        if (!isRefusal(error)) logger.error({ resultCode, registryId }, 'EPP command failed');
        throw error;
      }, options),
    execute: async (...args) => ({ registryId: (await client.send(...args)).registryId }),
    supportsService: async (prefix, options) =>
      (services ?? (await runInSession((session) => session.services, options))).has(prefix),
    async close() {
      await scheduler.close();
      await Promise.allSettled(idleSessions.splice(0).map((session) => session.logOut()));
    },
  };
  return client;
}
