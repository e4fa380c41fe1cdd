import { useEffect, useEffectEvent } from 'react';
import { useServiceContext } from './useServiceContext.js';

/** Calls `callback` after each commit that changes one of `tables` or one of `settingKeys`. */
export function useCommitEffect({ tables = [], settingKeys = [] }, callback) {
  const { database } = useServiceContext();
  const handleCommit = useEffectEvent((changes) => {
    const isAffected =
      tables.some((tableName) => changes.has(tableName)) ||
      settingKeys.some((key) => changes.get('settings')?.has(key));
    if (isAffected) callback();
  });
  useEffect(() => database.addChangeListener((changes) => handleCommit(changes)), [database]);
}
