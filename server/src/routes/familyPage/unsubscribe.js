import { createView, sendPage } from '../../http/pageSession.js';
import { renderUnsubscribePage } from '../../pages/publicPages.js';
import { cancelSubscription, isSubscribed } from '../../services/digests/subscriptions.js';
import { PUBLIC_OPTIONS } from './inputs.js';

// A mail provider posts from its own servers, and the token in the URL is the authorization.
const UNSUBSCRIBE_OPTIONS = { config: { isPublic: true, allowsAnyOrigin: true } };

export async function registerUnsubscribePage(server) {
  const { context } = server;

  // RFC 8058 allows this encoding too. The route ignores the body.
  server.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => null);

  // A mail scanner follows every link, so GET only renders the confirmation form.
  server.get('/unsubscribe/:token', PUBLIC_OPTIONS, (request, reply) => {
    const state = { isSubscribed: isSubscribed(context, request.params.token) };
    return sendPage(reply, renderUnsubscribePage(createView(request), state));
  });

  // RFC 8058 forbids a redirect here.
  server.post('/unsubscribe/:token', UNSUBSCRIBE_OPTIONS, async (request, reply) => {
    await cancelSubscription(context, request.params.token);
    return sendPage(reply, renderUnsubscribePage(createView(request), { isSubscribed: false }));
  });
}
