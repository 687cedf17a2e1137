const NAME_ERROR_MESSAGES = {
  empty: 'Enter a name.',
  invalid_character: 'Use only letters, numbers and hyphens.',
  hyphen_position: "A name can't start or end with a hyphen.",
  empty_label: "A name can't start with a dot or have two dots in a row.",
  label_too_long: 'Each part of a name can have at most 63 characters.',
  name_too_long: 'A name can have at most 253 characters.',
  invalid_idn: "This mix of characters isn't allowed in a domain name.",
  missing_tld: 'Add an extension, such as .com.',
  missing_label: 'Add a name before the extension.',
  unsupported_tld: "This extension isn't supported.",
  subdomain: 'Enter the name without a subdomain, such as example.com.',
} as const;

type NameErrorCode = keyof typeof NAME_ERROR_MESSAGES;

export interface NameError {
  ok: false;
  code: NameErrorCode;
  /** Text for the user. */
  message: string;
}

export function createNameError(code: NameErrorCode): NameError {
  return { ok: false, code, message: NAME_ERROR_MESSAGES[code] };
}
