/** Rounds up to whole megabytes, or to tenths of a gigabyte. `unitBase` is the bytes per kilobyte. */
export function formatSize(t, bytes, unitBase = 1000) {
  const megabytes = Math.ceil(bytes / unitBase ** 2);
  return megabytes < unitBase
    ? t('storage.megabytes', { size: megabytes })
    : t('storage.gigabytes', { size: Math.ceil((10 * megabytes) / unitBase) / 10 });
}

/** Uses the units in which `quotaBytes` is round, so that both 100 GB and 100 GiB read "100 GB". */
export function formatQuotaUsage(t, { usedBytes, quotaBytes }) {
  const unitBase = quotaBytes % 1e6 === 0 ? 1000 : 1024;
  return t('storage.accountUsage', {
    used: formatSize(t, usedBytes, unitBase),
    quota: formatSize(t, quotaBytes, unitBase),
  });
}
