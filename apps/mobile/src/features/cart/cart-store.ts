import { createAccountStore } from '@/query/create-account-store';

/** The cart's items live on the server. This is the state of a checkout on this device. */
interface CartState {
  /** Null selects the default profile. */
  selectedProfileId: string | null;
  /** Terms that the server has not priced yet, by name. */
  draftYears: Partial<Record<string, number>>;
  /** What the last request could not add. */
  rejectedItems: { name: string; message: string }[];
  /** Kept until an order is returned or items are added, so that a retry charges once. */
  idempotencyKey: string | null;
}

export const useCartStore = createAccountStore<CartState>({
  selectedProfileId: null,
  draftYears: {},
  rejectedItems: [],
  idempotencyKey: null,
});

export function resetCartStore(): void {
  useCartStore.setState(useCartStore.getInitialState());
}

export function setDraftYears(name: string, years: number | undefined): void {
  useCartStore.setState(({ draftYears }) => ({ draftYears: { ...draftYears, [name]: years } }));
}

export function getIdempotencyKey(): string {
  // Keys are scoped to the account and are not secrets.
  const idempotencyKey =
    useCartStore.getState().idempotencyKey ??
    `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  useCartStore.setState({ idempotencyKey });
  return idempotencyKey;
}
