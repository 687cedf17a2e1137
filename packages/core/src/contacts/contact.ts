export interface PostalAddress {
  line1: string;
  line2: string | null;
  city: string;
  /** State, province or county. */
  region: string | null;
  postalCode: string | null;
  /** ISO 3166-1 alpha-2, uppercase. */
  countryCode: string;
}

/** A registrant, as sent to a registry. */
export interface Contact {
  firstName: string;
  lastName: string;
  organization: string | null;
  email: string;
  /** RFC 5733 format: `+<country calling code>.<national number>`, such as `+1.2025550142`. */
  phone: string;
  address: PostalAddress;
}
