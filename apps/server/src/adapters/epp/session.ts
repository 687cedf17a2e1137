import type { Element } from '@xmldom/xmldom';
import { ProviderError } from '../registry/provider';
import type { EppSettings } from '../registry/registry-settings';
import { openConnection } from './connection';
import { RESULT_CODES, type EppResponse } from './response';
import {
  createElement,
  createOptionalElement,
  findElements,
  getElementText,
  NAMESPACES,
  type Content,
  type ElementName,
  type Prefix,
} from './xml';

const OBJECT_PREFIXES: Prefix[] = ['domain', 'host', 'contact'];
const EXTENSION_PREFIXES: Prefix[] = ['rgp', 'secDNS', 'fee', 'changePoll', 'secureAuthInfo'];

/** A logged-in connection. */
export interface EppSession {
  /** The object mappings and extensions that both sides support. */
  services: ReadonlySet<Prefix>;
  startKeepAlive(): void;
  /** Waits for a `<hello>` in progress, and resolves to whether the session is still open. */
  stopKeepAlive(): Promise<boolean>;
  sendCommand(command: Element, ...extensions: Content[]): Promise<EppResponse>;
  logOut(): Promise<void>;
}

function findOfferedServices(greeting: Element, name: ElementName, prefixes: Prefix[]): Prefix[] {
  const offeredUris = findElements(greeting, name).map(getElementText);
  return prefixes.filter((prefix) => offeredUris.includes(NAMESPACES[prefix]));
}

function createLoginCommand(
  settings: EppSettings,
  objects: Prefix[],
  extensions: Prefix[],
): Element {
  return createElement(
    'epp:login',
    createElement('epp:clID', settings.clientId),
    createElement('epp:pw', settings.password),
    createElement(
      'epp:options',
      createElement('epp:version', '1.0'),
      createElement('epp:lang', 'en'),
    ),
    createElement(
      'epp:svcs',
      ...objects.map((prefix) => createElement('epp:objURI', NAMESPACES[prefix])),
      createOptionalElement(
        'epp:svcExtension',
        ...extensions.map((prefix) => createElement('epp:extURI', NAMESPACES[prefix])),
      ),
    ),
  );
}

export async function openSession(settings: EppSettings): Promise<EppSession> {
  const connection = await openConnection(settings);
  const objects = findOfferedServices(connection.greeting, 'epp:objURI', OBJECT_PREFIXES);
  const extensions = findOfferedServices(connection.greeting, 'epp:extURI', EXTENSION_PREFIXES);
  let keepAliveTimer: NodeJS.Timeout | undefined;
  let pendingHello: Promise<unknown> | undefined;

  function startKeepAlive(): void {
    keepAliveTimer = setTimeout(() => {
      pendingHello = connection.sendHello().then(startKeepAlive, connection.destroy);
    }, settings.keepAliveMs).unref();
  }

  async function stopKeepAlive(): Promise<boolean> {
    await pendingHello;
    clearTimeout(keepAliveTimer);
    return connection.isOpen();
  }

  try {
    const login = await connection.sendCommand(createLoginCommand(settings, objects, extensions));
    if (login.resultCode >= RESULT_CODES.firstFailure) {
      const userMessage = `The registry refused our login (code ${login.resultCode}).`;
      throw new ProviderError('unavailable', { userMessage });
    }
  } catch (error) {
    connection.destroy();
    throw error;
  }

  return {
    services: new Set([...objects, ...extensions]),
    startKeepAlive,
    stopKeepAlive,
    sendCommand: connection.sendCommand,
    async logOut() {
      if (!(await stopKeepAlive())) return;
      await connection.sendCommand(createElement('epp:logout')).finally(connection.destroy);
    },
  };
}
