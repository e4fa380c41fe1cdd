import { router } from 'expo-router';

/** A screen that was opened by a link can have no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Clears the history. `dismissTo('/')` would leave onboarding behind the tabs. */
export function resetToTimeline() {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

/** `params` is a target of `openDraft`. */
export function openComposer(params) {
  router.navigate({ pathname: '/memory/form', params });
}

/** Replaces the open Composer with one for another draft. */
export function replaceComposer(params) {
  router.replace({ pathname: '/memory/form', params });
}

export function openMemory(memoryId) {
  router.navigate(`/memory/${memoryId}`);
}

export function openComments(memoryId, params) {
  router.navigate({ pathname: '/comment', params: { memoryId, ...params } });
}
