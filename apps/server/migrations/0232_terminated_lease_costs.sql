-- A terminated lease cost its buyer the installments paid. A cost that the buyer edited is kept.
UPDATE domains SET acquisition_price_minor = (
  SELECT coalesce(sum(amount_minor), 0) FROM sale_payments
  WHERE user_id = sales.user_id AND sale_id = sales.id AND status <> 'reversed')
FROM sales
WHERE sales.status = 'terminated' AND domains.id = sales.delivered_domain_id
  AND domains.acquisition_price_minor = sales.price_minor;
