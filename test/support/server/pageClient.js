import { randomUUID } from 'node:crypto';

/** Requests the server's pages as a browser does: with cookies, and following redirects. */
export function createPageClient({ url }, { language = 'en' } = {}) {
  const cookies = new Map();

  /** Returns `{ status, headers, path, body }` of one response. */
  async function sendPageRequest(path, { form, headers } = {}) {
    const response = await fetch(url + path, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      redirect: 'manual',
      headers: {
        'Accept-Language': language,
        Cookie: [...cookies].map((entry) => entry.join('=')).join('; '),
        ...(form && { Origin: url }),
        ...headers,
      },
    });
    for (const cookie of response.headers.getSetCookie()) cookies.set(...cookie.split(/[=;]/, 2));
    return {
      status: response.status,
      headers: response.headers,
      path,
      body: await response.text(),
    };
  }

  async function openPage(path, options) {
    const response = await sendPageRequest(path, options);
    return response.status === 303 ? openPage(response.headers.get('Location')) : response;
  }

  return {
    cookies,
    sendPageRequest,
    openPage,
    postForm: (path, form = {}) => openPage(path, { form }),
  };
}

/** Returns a page client that has signed in with the emailed code. */
export async function signInOnPage(server, { email }, options) {
  const browser = createPageClient(server, options);
  const { path } = await browser.postForm('/family/sign-in', { email });
  await browser.postForm(path, { code: server.inbox.getLatestCode(email) });
  return browser;
}

export function getMemoryPagePath({ id, data }) {
  return `/family/${data.childId}/memories/${id}`;
}

export function postComment(browser, memory, body, formId = randomUUID()) {
  return browser.postForm(getMemoryPagePath(memory), { formId, body });
}

export function postReaction(browser, memory, hasOwnReaction = true) {
  return browser.postForm(`${getMemoryPagePath(memory)}/reaction`, { hasOwnReaction });
}

/** Returns the headings of a page's cards. */
export function listCardTitles({ body }) {
  return [...body.matchAll(/<article.*?<h2[^>]*>(.*?)<\/h2>/gs)].map(([, title]) => title);
}

/** Returns the path of the link with this label, or undefined. */
export function findLinkPath({ body }, label) {
  const href = new RegExp(`href="([^"]*)">${label}<`).exec(body)?.[1];
  return href && `/${href.replaceAll('&amp;', '&')}`;
}

export function findErrorText({ body }) {
  return /role="alert">(.*?)</.exec(body)?.[1];
}
