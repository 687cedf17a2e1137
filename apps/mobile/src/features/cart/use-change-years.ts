import { usePlatform } from '@/platform/platform-context';
import { getErrorMessage } from '@/query/get-error-message';
import { useAddToCart, type CartItem } from './cart-queries';
import { setDraftYears, useCartStore } from './cart-store';

function getDraftYears(name: string): number | undefined {
  return useCartStore.getState().draftYears[name];
}

/** Shows the new term at once. Requests for one item run in sequence, and the last term wins. */
export function useChangeYears({ name, kind }: CartItem): (years: number) => void {
  const addToCart = useAddToCart();
  const { toasts } = usePlatform();

  async function saveDraft(): Promise<void> {
    let savedYears: number | undefined;
    while (getDraftYears(name) !== savedYears) {
      savedYears = getDraftYears(name);
      await addToCart.mutateAsync([{ name, kind, years: savedYears }]);
    }
  }

  return (years) => {
    const isSaving = getDraftYears(name) !== undefined;
    setDraftYears(name, years);
    if (isSaving) return;
    void saveDraft()
      .catch((error: unknown) => toasts.showError(getErrorMessage(error)))
      .finally(() => setDraftYears(name, undefined));
  };
}
