import { filterMediaByType } from '@minnebo/domain/media/media.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { generateTitle } from '../../services/composer/titleSuggestion.js';
import { getFallbackTitle } from '../../utils/formatters.js';
import { useServiceContext } from '../common/useServiceContext.js';

/**
 * Suggests a title when the draft gains a photo or changes its date or child: the fallback at once,
 * and the model's title when it arrives. Returns `setTypedTitle(title)`, which ends the suggestions.
 */
export function useTitleSuggestion({ draft, getDraft, updateDraft, updateMemory }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const suggestionKey = getSuggestionKey(draft.memory);

  const refreshSuggestion = useEffectEvent(async () => {
    const previousKey = draft.suggestionKey ?? getSuggestionKey(draft.initialMemory);
    if (suggestionKey === previousKey || !acceptsSuggestion(draft)) return;
    updateDraft((current) => ({ ...current, suggestionKey }));
    if (!suggestionKey) return updateMemory({ title: '', titleSuggested: false });

    updateMemory({ title: getFallbackTitle(t, draft.memory.date), titleSuggested: true });
    const title = await generateTitle(context, draft.memory);
    const isCurrent = getDraft().suggestionKey === suggestionKey && acceptsSuggestion(getDraft());
    if (title && isCurrent) updateMemory({ title });
  });

  useEffect(() => {
    refreshSuggestion();
  }, [suggestionKey]);

  return (title) =>
    updateDraft((current) => ({
      ...current,
      isTitleTyped: true,
      memory: { ...current.memory, title, titleSuggested: false },
    }));
}

/** Identifies the inputs of a suggestion. It is empty for a memory without a photo. */
function getSuggestionKey(memory) {
  return hasPhoto(memory) ? `${memory.childId}:${memory.date}` : '';
}

function acceptsSuggestion({ memory, initialMemory, isTitleTyped }) {
  if (isTitleTyped) return false;
  // A photo is saved without a title only if the user has cleared the suggestion.
  return memory.titleSuggested || (memory.title === '' && !hasPhoto(initialMemory));
}

function hasPhoto({ media }) {
  return filterMediaByType(media, 'photo').length > 0;
}
