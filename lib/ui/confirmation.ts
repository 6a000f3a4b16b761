import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

export function dismissConfirmation(): void {
  resolveConfirmation(false);
}

/** Shows the confirmation dialog. Resolves to false when it is dismissed or replaced by another request. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...options, resolve } }));
}
