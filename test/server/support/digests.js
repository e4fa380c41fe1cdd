import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import { sendDueDigests } from '../../../server/src/services/digests/delivery.js';
import { addMember, createOwner } from '../../support/server/serverClient.js';
import { SERVER_NOW } from '../../support/server/serverFixtures.js';
import { startServerForFile } from './server.js';

export function setFrequency(member, childId, frequency) {
  return member.fetchBody('PUT', `/children/${childId}/digest`, { frequency });
}

/** Starts a server with a fake clock, and returns it with the actions of a digest test. */
export async function startDigestServer() {
  const server = await startServerForFile({ now: SERVER_NOW });

  /** Returns a family whose `member` has chosen `frequency`. */
  async function createSubscriber(frequency = 'daily') {
    const { owner, childId } = await createOwner(server, { isPremium: true });
    const member = await addMember(server, { owner, childId }, 'contributor');
    await setFrequency(member, childId, frequency);
    const addMemory = (fields) => owner.createMemory(childId, fields);
    return { owner, childId, member, addMemory };
  }

  function listMessages({ email }) {
    return server.messages.filter(({ recipient }) => recipient === email);
  }

  /** Returns the messages that `member` gets when `dayCount` days have passed. */
  async function advanceDays(dayCount, member) {
    const earlierCount = listMessages(member).length;
    server.clock.advanceTime(dayCount * DAY_MS);
    await sendDueDigests(server.getContext());
    return listMessages(member).slice(earlierCount);
  }

  return { server, createSubscriber, listMessages, advanceDays };
}
