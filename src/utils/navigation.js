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

/** `params` is `{ memoryId }` to edit, or `{ childId }` with an optional `milestoneId` and `title`. */
export function openComposer(params) {
  router.navigate({ pathname: '/memory/form', params });
}

export function openMemory(memoryId) {
  router.navigate(`/memory/${memoryId}`);
}
