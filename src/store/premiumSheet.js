import { create } from 'zustand';

export const usePremiumSheetStore = create(() => ({ request: null }));

/** `reason` is the limit or feature that needs Premium, or null for the general offer. */
export function openPremiumSheet(reason = null) {
  usePremiumSheetStore.setState({ request: { reason } });
}

export function clearPremiumSheetRequest() {
  usePremiumSheetStore.setState({ request: null });
}
