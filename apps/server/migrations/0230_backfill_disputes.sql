-- Without a beneficiary, the money of a won appeal would reach neither side.
UPDATE sale_payments
SET appeal_beneficiary = CASE
  WHEN sales.status = 'charged_back' AND EXISTS (
    SELECT FROM domains
    WHERE domains.user_id = sales.user_id AND predecessor_id = sales.domain_id AND registrar IS NULL)
  THEN 'buyer' ELSE 'seller' END
FROM sales, payments
WHERE sales.id = sale_id AND payments.id = sale_payments.payment_id AND appeal_beneficiary IS NULL
  AND sale_payments.status = 'reversed' AND dispute_status = 'lost' AND sales.status <> 'refunded';

-- The task stores the dispute on the order and freezes its names. Lost disputes are omitted: their
-- payers had no repayment page, and may have settled with the operator.
SELECT enqueue_tasks('handle-order-payment',
  json_agg(json_build_object('payload', json_build_object('paymentId', payments.id))))
FROM orders JOIN payments ON payments.id = payment_id
WHERE payments.dispute_status = 'open' AND orders.dispute_status IS NULL
HAVING count(*) > 0;
