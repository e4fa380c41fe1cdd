import { findMemory } from '../syncScenario.js';

export async function findFirstItem(device, memory) {
  return (await findMemory(device, memory)).media[0];
}

export async function hasOriginal(device, memory) {
  return (await findFirstItem(device, memory)).localPath !== null;
}
