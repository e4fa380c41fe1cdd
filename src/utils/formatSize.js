/** Rounds up to whole megabytes, or to tenths of a gigabyte. */
export function formatSize(t, bytes) {
  const megabytes = Math.ceil(bytes / 1e6);
  return megabytes < 1000
    ? t('storage.megabytes', { size: megabytes })
    : t('storage.gigabytes', { size: Math.ceil(megabytes / 100) / 10 });
}
