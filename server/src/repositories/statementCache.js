function memoize(computeValue) {
  const values = new Map();
  return (key) => {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key);
  };
}

export function createStatementCache(connection) {
  const getStatement = memoize((sql) => connection.prepare(sql));
  const getScopeCache = memoize((scope) =>
    memoize((sql) => connection.prepare(sql.replaceAll('{scope}', scope))),
  );

  /**
   * Replaces `{scope}` in `sql`. The placeholder keeps `sql` a constant, whereas an interpolated
   * string would be built and hashed on every call.
   */
  function getScopedStatement(scope, sql) {
    return getScopeCache(scope)(sql);
  }

  return { getStatement, getScopedStatement };
}
