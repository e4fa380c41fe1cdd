import { sendDueDigests } from '../../../server/src/services/digests/delivery.js';
import { createFakeClock } from '../../fakes/clock.js';
import { startTestServer } from '../../support/server/server.js';
import { addMember, createOwner } from '../../support/server/serverClient.js';
import { buildMemory, SERVER_NOW } from '../../support/server/serverFixtures.js';
import { DAY_MS } from '../../support/time.js';

export function setFrequency(member, childId, frequency) {
  return member.fetchBody('PUT', `/children/${childId}/digest`, { frequency });
}

/** Starts a server with a fake clock, and returns it with the actions of a digest test. */
export async function startDigestServer() {
  const clock = createFakeClock(SERVER_NOW);
  const server = await startTestServer({ getNow: clock.getNow });

  /** Returns a family whose `member` has chosen `frequency`. */
  async function createSubscriber(frequency = 'daily') {
    const { owner, childId } = await createOwner(server, { isPremium: true });
    const member = await addMember(server, { owner, childId }, 'contributor');
    await setFrequency(member, childId, frequency);
    const addMemory = (fields) => owner.applyChange(childId, buildMemory(childId, fields));
    return { owner, childId, member, addMemory };
  }

  function listMessages({ email }) {
    return server.messages.filter(({ recipient }) => recipient === email);
  }

  /** Returns the messages that `member` gets when `dayCount` days have passed. */
  async function advanceDays(dayCount, member) {
    const earlierCount = listMessages(member).length;
    clock.advanceTime(dayCount * DAY_MS);
    await sendDueDigests(server.getContext());
    return listMessages(member).slice(earlierCount);
  }

  return { server, clock, createSubscriber, listMessages, advanceDays };
}
