/** What both test servers charge, in dollars. The first year of a standard name is a promotion. */
export function getWholesaleCosts(name, years = 1) {
  const premium = name.startsWith('premium-');
  const [firstYear, laterYear, transfer] = premium ? [900, 70, 250] : [5, 10.01, 9];
  const roundToCents = (dollars) => Number(dollars.toFixed(2));
  return {
    premium,
    create: roundToCents(firstYear + laterYear * (years - 1)),
    renew: roundToCents(laterYear * years),
    transfer,
    restore: 40,
  };
}
