import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { ProblemError } from '../../infrastructure/http/problem';
import { getPageHeaders } from '../public-pages/page-headers';

/** The typed text of any buyer form. `website` is a honeypot that people never see. */
export const formValuesSchema = z.object({
  amount: z.string().default(''),
  email: z.string().default(''),
  message: z.string().default(''),
  website: z.string().default(''),
});

type FormValues = z.output<typeof formValuesSchema>;

export interface FormState {
  values: Partial<FormValues>;
  fieldErrors: Partial<FormValues>;
  /** A refusal that belongs to no field. */
  error?: string;
}

export const EMPTY_FORM: FormState = { values: {}, fieldErrors: {} };

const FIELD_NAMES: Record<string, keyof FormValues> = {
  offerMinor: 'amount',
  email: 'email',
  message: 'message',
};

// Browsers apply `form-action` to the redirect to the payment gateway too.
const PAGE_HEADERS = { ...getPageHeaders("'self' https:"), 'referrer-policy': 'same-origin' };

export function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.headers(PAGE_HEADERS).send(html);
}

function convertToRefusal(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (!(error instanceof z.ZodError)) throw error;
  const errors = error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  return new ProblemError(400, 'validation_failed', 'Check the form and try again.', { errors });
}

interface FormHandler {
  values?: Partial<FormValues>;
  submit(): Promise<string>;
  render(form: FormState): Promise<string>;
}

/** Redirects to the URL that `submit` returns. After a refusal, shows the form with what was typed. */
export async function handleForm(
  reply: FastifyReply,
  { values = {}, submit, render }: FormHandler,
): Promise<FastifyReply> {
  const result = await submit().catch(convertToRefusal);
  if (typeof result === 'string') return reply.redirect(result, 303);

  const fieldErrors: FormState['fieldErrors'] = {};
  for (const { path, message } of result.members.errors ?? []) {
    const fieldName = FIELD_NAMES[path];
    if (fieldName) fieldErrors[fieldName] ??= message;
  }
  const error = Object.keys(fieldErrors).length === 0 ? result.detail : undefined;
  return sendPage(reply.status(result.status), await render({ values, fieldErrors, error }));
}
