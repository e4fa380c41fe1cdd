import { formatList, formatQuote, getMemoryLabel } from './formatters.js';
import { shortenText } from './shortenText.js';

export const MAX_NAMED_MEMORY_COUNT = 3;
const MAX_LABEL_LENGTH = 40;

/** Returns the `StatusPill` props for a record that is hidden only on this device. */
export function getHidingBadge(t, hidingState) {
  return { icon: 'eye', color: 'warning', label: t('hiding.badge', { context: hidingState }) };
}

/** Names the first of `memories`, and counts the rest of `memoryCount`. */
export function formatMemoryNames(t, memories, memoryCount = memories.length) {
  const names = memories.slice(0, MAX_NAMED_MEMORY_COUNT).map((memory) => {
    const label = formatQuote(t, shortenText(getMemoryLabel(t, memory), MAX_LABEL_LENGTH));
    return `${label} (${t('format.shortDate', { date: memory.date })})`;
  });
  const count = memoryCount - names.length;
  return formatList(t, count > 0 ? [...names, t('hiding.moreMemories', { count })] : names);
}

/** Takes the result of `summarizeMissingFiles`. A child's avatar belongs to no memory. */
export function formatMissingFiles(t, { fileCount, memoryCount, sampleMemories }) {
  const summary = t('missingFiles.summary', { count: fileCount });
  if (memoryCount === 0) return summary;
  const names = formatMemoryNames(t, sampleMemories, memoryCount);
  return `${summary} ${t('missingFiles.memories', { names })}`;
}

/** Adds a paragraph to `message` for each loss in the optional result of `previewDisconnection`. */
export function addDisconnectionWarnings(t, message, disconnection) {
  if (!disconnection) return message;
  const { hidingCount, missingFiles } = disconnection;
  return [
    hidingCount > 0 && t('hiding.disconnection', { count: hidingCount }),
    missingFiles.fileCount > 0 &&
      `${formatMissingFiles(t, missingFiles)} ${t('missingFiles.disconnection')}`,
    message,
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** Returns `{ icon, label, progress }` during a long pull or upload, and otherwise null. */
export function describeSyncProgress(t, { pullProgress, uploadProgress }) {
  const progress = pullProgress ?? uploadProgress;
  if (progress === null) return null;
  const percentage = Math.round(progress * 100);
  return pullProgress === null
    ? { icon: 'cloud-upload-outline', label: t('sync.uploading', { percentage }), progress }
    : { icon: 'cloud-download-outline', label: t('sync.pulling', { percentage }), progress };
}
