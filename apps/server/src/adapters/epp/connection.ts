import { randomUUID } from 'node:crypto';
import { isIP } from 'node:net';
import { connect } from 'node:tls';
import type { Element } from '@xmldom/xmldom';
import type { EppSettings } from '../registry/registry-settings';
import { decodeFrames, encodeFrame } from './framing';
import { readResponse, RESULT_CODES, type EppResponse } from './response';
import {
  createElement,
  createOptionalElement,
  parseFrame,
  serializeFrame,
  type Content,
} from './xml';

/** One TLS connection, which carries one exchange at a time and closes on any failure. */
export interface EppConnection {
  greeting: Element;
  isOpen(): boolean;
  sendCommand(command: Element, ...extensions: Content[]): Promise<EppResponse>;
  sendHello(): Promise<unknown>;
  destroy(): void;
}

export async function openConnection(settings: EppSettings): Promise<EppConnection> {
  const { host, port, timeoutMs } = settings;
  const socket = connect({
    host,
    port,
    servername: isIP(host) ? undefined : host,
    cert: settings.certificateFile,
    key: settings.keyFile,
    ca: settings.caFile,
  }).setNoDelay();
  let receiver: { resolve(frame: Element): void; reject(error: unknown): void } | undefined;

  async function dispatchFrames(): Promise<never> {
    for await (const xml of decodeFrames(socket)) {
      if (!receiver) throw new Error('The server sent an unsolicited frame');
      receiver.resolve(parseFrame(xml));
      receiver = undefined;
    }
    throw new Error('The server closed the connection');
  }

  function receiveFrame(): Promise<Element> {
    const timer = setTimeout(
      () => socket.destroy(new Error(`No EPP frame within ${timeoutMs} ms`)),
      timeoutMs,
    );
    return new Promise<Element>((resolve, reject) => {
      if (socket.destroyed) reject(new Error('The connection is closed'));
      receiver = { resolve, reject };
    }).finally(() => clearTimeout(timer));
  }

  function exchangeFrames(body: Element): Promise<Element> {
    socket.write(encodeFrame(serializeFrame(body)));
    return receiveFrame();
  }

  async function sendCommand(command: Element, ...extensions: Content[]): Promise<EppResponse> {
    const transactionId = randomUUID();
    const frame = await exchangeFrames(
      createElement(
        'epp:command',
        command,
        createOptionalElement('epp:extension', ...extensions),
        createElement('epp:clTRID', transactionId),
      ),
    );
    const response = readResponse(frame);
    // A server that could not parse the command omits clTRID.
    const isMismatched = (response.clientTransactionId ?? transactionId) !== transactionId;
    if (isMismatched || response.resultCode >= RESULT_CODES.firstConnectionClosing)
      socket.destroy();
    if (isMismatched) throw new Error(`The response does not match clTRID ${transactionId}`);
    return response;
  }

  dispatchFrames().catch((error: unknown) => {
    socket.destroy();
    receiver?.reject(error);
  });
  return {
    greeting: await receiveFrame(),
    isOpen: () => socket.readyState === 'open' && !socket.destroyed,
    sendCommand,
    sendHello: () => exchangeFrames(createElement('epp:hello')),
    destroy: () => void socket.destroy(),
  };
}
