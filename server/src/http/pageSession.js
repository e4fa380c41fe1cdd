import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { selectLocale } from '@minnebo/domain/i18n/dateFormats.js';
import { LANGUAGES } from '@minnebo/domain/i18n/languages.js';
import { i18n } from '../i18n/index.js';
import { DEFAULT_LANGUAGE } from '../services/account/accounts.js';
import { findSignedInAccount } from '../services/familyPage/accounts.js';

export const SESSION_COOKIE = 'minnebo_session';
export const LANGUAGE_COOKIE = 'minnebo_language';

const COOKIE_LIFETIME_SEC = 365 * 24 * 60 * 60;

/** Returns what every template needs to know about the request. */
export function createView(request) {
  const { context } = request.server;
  const account = findSignedInAccount(context, request.accountId);
  const language = account?.language ?? getBrowserLanguage(request);
  const regionCode = request.languages()[0]?.split('-')[1]?.toUpperCase();
  return {
    t: i18n.getFixedT(selectLocale(language, regionCode)),
    language,
    account,
    today: getLocalDate(context.getNowMs()),
    basePath: getBasePath(context.config),
    path: request.url.slice(1),
  };
}

export function sendPage(reply, markup) {
  return reply.type('text/html; charset=utf-8').send(markup);
}

export function redirectToPage(reply, path) {
  return reply.redirect(getBasePath(reply.server.context.config) + path, 303);
}

export function setPageCookie(reply, name, value) {
  reply.setCookie(name, value, { ...getCookieOptions(reply), maxAge: COOKIE_LIFETIME_SEC });
}

export function clearPageCookie(reply, name) {
  reply.clearCookie(name, getCookieOptions(reply));
}

function getCookieOptions(reply) {
  const { config } = reply.server.context;
  const secure = new URL(config.publicUrl).protocol === 'https:';
  return { path: getBasePath(config), httpOnly: true, sameSite: 'lax', secure };
}

function getBasePath({ publicUrl }) {
  return new URL(`${publicUrl}/`).pathname;
}

function getBrowserLanguage(request) {
  const chosenLanguage = request.cookies[LANGUAGE_COOKIE];
  if (LANGUAGES.includes(chosenLanguage)) return chosenLanguage;
  return request.language(LANGUAGES) || DEFAULT_LANGUAGE;
}
