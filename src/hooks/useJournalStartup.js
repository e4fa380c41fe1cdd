import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { i18n } from '../i18n/index.js';
import { openJournal } from '../services/common/journal.js';
import { getDeviceLanguage, getLocale } from '../services/settings.js';
import { logUnexpectedError } from '../utils/errors.js';
import { invalidateChangedQueries } from './common/useLocalQuery.js';

/** Opens the journal, and from then on refreshes local queries after each commit. */
export function useJournalStartup(adapters) {
  const queryClient = useQueryClient();
  const [{ context, error }, setResult] = useState({});

  const retryStartup = useCallback(() => {
    startJournal(adapters).then(setResult);
  }, [adapters]);

  useEffect(() => retryStartup(), [retryStartup]);
  useEffect(
    () =>
      context?.database.addChangeListener((changes) =>
        invalidateChangedQueries(queryClient, changes),
      ),
    [context, queryClient],
  );

  return { context, error, retryStartup };
}

async function startJournal(adapters) {
  try {
    const context = await openJournal(adapters);
    await i18n.changeLanguage(await getLocale(context));
    return { context };
  } catch (error) {
    logUnexpectedError(adapters, error);
    await i18n.changeLanguage(getDeviceLanguage(adapters));
    return { error };
  }
}
