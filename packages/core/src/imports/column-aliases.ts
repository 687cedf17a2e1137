import type { PortfolioField } from './portfolio-fields';

/** The header keys of each field, most specific first. `findNameColumn` finds the name itself. */
const COLUMN_ALIASES: Record<Exclude<PortfolioField, 'name'>, string> = {
  expiresOn: `expirationdatetimestamp expirationtimestamp expirationdate expirydate expiredate
    expireson expiresat expiration expiry expires expire expdate exp dateexpires registryexpirydate
    expirationtime paiduntil validuntil renewaldate renewson nextrenewal nextduedate duedate`,
  registeredOn: `registrationdatetimestamp registrationdate createdate creationdate createddate
    registeredon registeredat dateregistered registered regdate createdon createdat created`,
  registrar: 'registrar registrarname currentregistrar registeredwith provider',
  autoRenew: `autorenew autorenewstatus autorenewal autorenewenabled automaticrenewal renewalstatus
    renewoption renewalmode`,
  locked: 'locked lock lockstatus islocked transferlock registrarlock',
  nameservers: 'nameservers nameserver ns dnsservers',
  renewalPriceMinor: `renewalprice estrenewalprice estimatedrenewalprice renewalfee renewalcost
    renewprice renewcost annualcost yearlycost annualfee costperyear renewal`,
  renewalCurrency: 'renewalcurrency',
  acquisitionPriceMinor: `purchaseprice acquisitionprice acquisitioncost purchasecost pricepaid
    amountpaid boughtfor costbasis initialfee initialcost paid cost`,
  acquisitionCurrency: 'purchasecurrency acquisitioncurrency costcurrency',
  acquiredOn: `purchasedate acquisitiondate dateacquired datepurchased acquireddate acquiredon
    acquired purchasedon purchased boughton bought ownershipdate`,
  group: 'group groupname folder foldername foldermemberships folders label tag',
  portfolio: 'portfolio portfolioname category niche',
  notes: 'notes note comments comment remarks memo',
  hasLeft: 'status',
  priceMinor: `buynowprice buyitnowprice askingprice binprice listprice listingprice saleprice
    newprice buynow bin asking price`,
  currency: 'currency pricecurrency',
  floorPriceMinor: 'floorprice floor reserveprice',
  minOfferMinor: 'minoffer minimumoffer startingoffer minimumprice minprice minimumbid',
  method: 'salemethod priceoption sellingoption',
  leaseToOwn: 'leasetoown lto',
  maxLeaseMonths: 'maxleaseperiod maxleasemonths leasemonths',
  hidden: 'hidden',
  authCode: 'authcode authorizationcode authinfo eppcode eppkey transfercode',
};

export const ALIASES_BY_FIELD = new Map(
  Object.entries(COLUMN_ALIASES).map(([field, aliases]) => [
    field as PortfolioField,
    aliases.split(/\s+/),
  ]),
);

const CONTACT_KEY =
  /^(?:registrant|admin|tech|billing|contact|owner)|email|phone|fax|(?:first|last|user)name/;

/** Reduces "Domain Expiration Date (UTC)" to "expirationdate". */
export function toHeaderKey(header: string): string {
  return header
    .slice(0, 100)
    .toLowerCase()
    .replace(/\(.*\)|\b(?:usd|eur|gbp|utc)\b|[^a-z]/g, '')
    .replace(/^domain(?=.)/, '');
}

export function isContactHeader(header: string): boolean {
  return CONTACT_KEY.test(toHeaderKey(header));
}
