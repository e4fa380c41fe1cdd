import { useInfiniteQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import pLimit from 'p-limit';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  acceptRecapSuggestion,
  regenerateRecap,
  saveRecapStory,
  suggestRecapStory,
} from '../../services/recaps/editing.js';
import { generateDueRecaps, refreshModelStory } from '../../services/recaps/generation.js';
import { countRecaps } from '../../services/recaps/periods.js';
import { getRecap, getRecapMemoryPage, getRecapPage } from '../../services/recaps/recaps.js';
import { resendOutdatedRecaps } from '../../services/recaps/resending.js';
import { emailRecap, sendRecap, withdrawRecap } from '../../services/recaps/sending.js';
import { saveRecapSentence } from '../../services/recaps/sentence.js';
import { listRecapSlides } from '../../services/recaps/slides.js';
import { requireConfirmation } from '../../store/dialog.js';
import { runInBackground } from '../../utils/errors.js';
import { useCommitEffect } from '../common/useCommitEffect.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useToday } from '../common/useToday.js';
import { MEMORY_TABLES } from '../memories/useMemories.js';

const PERIOD_TABLES = ['recaps', 'memories', 'children', 'settings'];
const RECAP_TABLES = [
  ...PERIOD_TABLES,
  ...MEMORY_TABLES,
  'media_items',
  'reactions',
  'model_stories',
];
// An import or a pull commits many times, and a task should follow only the last commit.
const TASK_DELAY_MS = 2000;
const GENERATION_TRIGGERS = {
  tables: ['memories', 'children'],
  settingKeys: ['entitlement', 'language', 'partlyPulledChildIds'],
};
const RESEND_TRIGGERS = { tables: [], settingKeys: ['lastSyncedAt'] };

export function useRecapMaintenance() {
  useTriggeredTask(generateDueRecaps, GENERATION_TRIGGERS);
  useTriggeredTask(resendOutdatedRecaps, RESEND_TRIGGERS);
}

/** Runs `service` on mount, on each new day and after a change of `triggers`, one run at a time. */
function useTriggeredTask(service, triggers) {
  const context = useServiceContext();
  const today = useToday();

  const scheduleRun = useMemo(() => {
    const enqueueRun = pLimit(1);
    const runService = () => enqueueRun(service, context);
    return debounce(() => runInBackground(context, runService), TASK_DELAY_MS);
  }, [context, service]);

  useCommitEffect(triggers, scheduleRun);
  useEffect(() => {
    scheduleRun();
    scheduleRun.flush();
    return scheduleRun.cancel;
  }, [scheduleRun, today]);
}

/** When a memory changes, `story` becomes the template story, which runs the effect again. */
export function useModelStoryRefresh({ id, story }) {
  const context = useServiceContext();
  useEffect(() => {
    runInBackground(context, () => refreshModelStory(context, id));
  }, [context, id, story]);
}

export function useRecapCount(childId) {
  return useLocalQuery(['recapCount', childId, useToday()], countRecaps, { tables: PERIOD_TABLES })
    .data;
}

/** `query` is `{ childId, period }`. */
export function useRecaps(query) {
  const { i18n } = useTranslation();
  return usePagedItems(['recaps', query, useToday(), i18n.language], (context, offset) =>
    getRecapPage(context, query, offset),
  );
}

export function useRecap(id) {
  const { i18n } = useTranslation();
  return useLocalQuery(['recap', id, i18n.language], getRecap, { tables: RECAP_TABLES });
}

export function useRecapSlides(id) {
  return useLocalQuery(['recapSlides', id], listRecapSlides, { tables: RECAP_TABLES });
}

export function useRecapMemories(id) {
  return usePagedItems(['recapMemories', id], (context, offset) =>
    getRecapMemoryPage(context, id, offset),
  );
}

export function useSaveRecapStory() {
  return useServiceMutation(saveRecapStory);
}

export function useAcceptRecapSuggestion() {
  return useServiceMutation(acceptRecapSuggestion);
}

export function useSaveRecapSentence() {
  return useServiceMutation(saveRecapSentence);
}

export function useSuggestRecapStory() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, { id, hasTypedText }) => {
    if (hasTypedText) {
      await requireConfirmation({
        icon: 'sparkles-outline',
        title: t('recaps.replaceTitle'),
        message: t('common.unsavedMessage'),
        confirmLabel: t('recaps.replaceConfirm'),
        cancelLabel: t('common.keepEditing'),
      });
    }
    return suggestRecapStory(context, id);
  });
}

export function useRegenerateRecap(options) {
  return useServiceMutation(regenerateRecap, options);
}

export function useSendRecap(options) {
  return useServiceMutation(sendRecap, options);
}

export function useEmailRecap(options) {
  return useServiceMutation(emailRecap, options);
}

export function useWithdrawRecap() {
  const { t } = useTranslation();
  return useServiceMutation(async (context, id) => {
    await requireConfirmation({
      icon: 'eye-off-outline',
      title: t('recaps.withdrawTitle'),
      message: t('recaps.withdrawMessage'),
      confirmLabel: t('recaps.withdrawConfirm'),
    });
    await withdrawRecap(context, id);
  });
}

/** The data is the items of all loaded pages. `loadNextPage` suits a list's `onEndReached`. */
function usePagedItems(queryKey, getPage) {
  const context = useServiceContext();
  const query = useInfiniteQuery({
    queryKey,
    meta: { tables: RECAP_TABLES },
    queryFn: ({ pageParam }) => getPage(context, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: listPageItems,
  });
  const loadNextPage = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { ...query, loadNextPage };
}

function listPageItems({ pages }) {
  return pages.flatMap((page) => page.items);
}
