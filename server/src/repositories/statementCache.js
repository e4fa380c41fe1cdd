export function createStatementCache(connection) {
  const getStatement = memoizeByKey((sql) => connection.prepare(sql));
  const getScopeCache = memoizeByKey((scope) =>
    memoizeByKey((sql) => connection.prepare(sql.replaceAll('{scope}', scope))),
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

function memoizeByKey(computeValue) {
  const values = new Map();
  return (key) => {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key);
  };
}
