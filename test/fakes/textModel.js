import { createDeferred } from './deferred.js';

/** Unavailable until a test gives it a behaviour. */
export function createFakeTextModel() {
  const requests = [];
  let handleRequest = null;
  return {
    isAvailable: async () => handleRequest !== null,
    async generateText(request) {
      requests.push(request);
      if (!handleRequest) throw new Error('The text model is unavailable');
      return handleRequest(request);
    },

    requests,
    setUnavailable() {
      handleRequest = null;
    },
    setAnswer(text) {
      handleRequest = () => text;
    },
    refuseRequests() {
      handleRequest = () => Promise.reject(new Error('The text model refused the prompt'));
    },
    /** Makes requests wait, and returns the function that answers them with its argument. */
    holdAnswer() {
      const { promise, resolve } = createDeferred();
      handleRequest = () => promise;
      return resolve;
    },
  };
}
