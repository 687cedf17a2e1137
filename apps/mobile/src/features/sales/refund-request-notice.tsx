import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';

export function RefundRequestNotice({ saleId }: { saleId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const refundSale = useApiMutation({
    mutationFn: () => api.post('/v1/sales/{id}/refund', { params: { path: { id: saleId } } }),
    invalidates: [['sales'], ['domains']],
    successMessage: 'The name is back in your account',
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <Notice
        tone="warning"
        title="The buyer asked for a refund"
        message="It's your choice. If you do nothing, the sale stands."
        action={<Button label="Refund" requiresNetwork onPress={() => setIsConfirming(true)} />}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title="Refund this sale?"
          message="The buyer gets all their money back and you get the name back. You pay no fee."
          confirmLabel="Refund"
          loading={refundSale.isPending}
          onConfirm={() => refundSale.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
