import { randomBytes } from 'node:crypto';
import type { Element } from '@xmldom/xmldom';
import { createElement, type Content } from './xml';

/** Returns `<verb><domain:verb><domain:name>…`, the shape of every single-domain command. */
export function createDomainCommand(verb: string, name: string, ...contents: Content[]): Element {
  return createElement(
    `epp:${verb}`,
    createElement(`domain:${verb}`, createElement('domain:name', name), ...contents),
  );
}

export function createPeriodElement(prefix: 'domain' | 'fee', years: number): Element {
  return createElement(`${prefix}:period`, { unit: 'y' }, years);
}

export function createAuthInfoElement(prefix: 'domain' | 'contact', authCode: string): Element {
  return createElement(`${prefix}:authInfo`, createElement(`${prefix}:pw`, authCode));
}

/** 144 random bits (RFC 9154 asks for 128), with the character classes that registries require. */
export function generateAuthCode(): string {
  const authCode = randomBytes(18).toString('base64');
  const hasEveryClass = [/^[a-z0-9]/i, /[a-z]/, /[A-Z]/, /\d/, /[+/]/].every((pattern) =>
    pattern.test(authCode),
  );
  return hasEveryClass ? authCode : generateAuthCode();
}
