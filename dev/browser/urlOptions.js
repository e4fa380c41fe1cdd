const PLAN_KEY = 'preview.plan';

/**
 * Returns the `plan` and `demo` parameters that are set, and removes them from the URL so that the
 * router does not see them. `plan` is remembered.
 */
export function readUrlOptions() {
  const url = new URL(location.href);
  const plan = url.searchParams.get('plan') ?? localStorage.getItem(PLAN_KEY);
  const demo = url.searchParams.get('demo');
  if (plan) localStorage.setItem(PLAN_KEY, plan);

  url.searchParams.delete('plan');
  url.searchParams.delete('demo');
  history.replaceState(history.state, '', url);
  return { ...(plan && { plan }), ...(demo && { demo }) };
}
