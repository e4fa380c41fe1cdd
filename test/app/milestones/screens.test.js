import { screen } from '@testing-library/react-native';
import {
  addCustomMilestone,
  createMilestoneScenario,
  FIRST_STEPS_ID,
} from '../../support/features/milestones.js';
import { scrollToText } from '../../support/features/timeline.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

function openMilestones(device) {
  return renderApp(device, { initialUrl: '/milestone' });
}

async function startCustomMilestone(options) {
  await openMilestones((await createMilestoneScenario(options)).device);
  await pressButton('Add your own milestone, For your family’s own firsts');
}

describe('standard milestones', () => {
  test('suggests only those near the age', async () => {
    await openMilestones((await createMilestoneScenario()).device);

    expect(await screen.findByText('First steps')).toBeOnTheScreen();
    expect(screen.queryByText('First bath')).toBeNull();
  });

  test('offers a past milestone under All', async () => {
    await openMilestones((await createMilestoneScenario()).device);

    await selectOption('All');

    expect(await screen.findByRole('button', { name: 'Record First bath' })).toBeOnTheScreen();
  });

  test.each(['owner', 'contributor'])('role %s records one through the Composer', async (role) => {
    await openMilestones((await createMilestoneScenario({ role, plan: 'free' })).device);

    await pressButton('Record First steps');
    await pressButton('Save');

    expect(await scrollToText('Jun 17, 2026 · 15 months')).toBeOnTheScreen();
  });

  test('passes the translated title to the Composer', async () => {
    await openMilestones((await createMilestoneScenario({ language: 'sv' })).device);

    await pressButton('Spara minne: Första stegen');

    expect(await screen.findByDisplayValue('Första stegen')).toBeOnTheScreen();
  });

  test('opens the memory of a recorded milestone', async () => {
    const { device, child } = await createMilestoneScenario();
    await addMemory(device, child, {
      kind: 'milestone',
      milestoneId: FIRST_STEPS_ID,
      body: 'Four steps.',
    });
    await openMilestones(device);

    await selectOption('Recorded');
    await pressButton('Open the memory of First steps, June 17, 2026');

    expect(await screen.findByText('Four steps.')).toBeOnTheScreen();
  });

  test('offers a viewer neither Record nor Add', async () => {
    await openMilestones((await createMilestoneScenario({ role: 'viewer' })).device);
    await screen.findByText('First steps');

    expect(screen.queryAllByRole('button', { name: /^(Record|Add)/ })).toEqual([]);
  });

  test('counts the recorded ones in Collections', async () => {
    const { device, child } = await createMilestoneScenario();
    await addMemory(device, child, { kind: 'milestone', milestoneId: FIRST_STEPS_ID });

    await renderApp(device, { initialUrl: '/collections' });

    expect(await screen.findByRole('button', { name: 'Milestones, 1 recorded' })).toBeOnTheScreen();
  });
});

describe('custom milestones', () => {
  test('opens the Premium sheet on the free plan', async () => {
    await startCustomMilestone({ plan: 'free' });

    expect(await screen.findByText('Your very own milestones')).toBeOnTheScreen();
  });

  test('shows a saved milestone that is for a later age', async () => {
    await startCustomMilestone();

    await typeText('Title', 'Night in a tent');
    await typeText('From', '3');
    await typeText('To', '6');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Record Night in a tent' })).toBeOnTheScreen();
    expect(screen.getByText('Around 3–6 years')).toBeOnTheScreen();
  });

  test('shows the error of an empty title', async () => {
    await startCustomMilestone();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title.');
  });

  test('asks before discarding typed text', async () => {
    await startCustomMilestone();

    await typeText('Title', 'Night in a tent');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows the edited title', async () => {
    const { device, child } = await createMilestoneScenario();
    await addCustomMilestone(device, child);
    await openMilestones(device);

    await pressButton('Edit Night in a tent');
    await typeText('Title', 'Night in a cabin');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Night in a cabin' })).toBeOnTheScreen();
  });

  test('stays readable after a lapse', async () => {
    const { device, child } = await createMilestoneScenario();
    await addCustomMilestone(device, child, { infoText: 'Bring the torch.' });
    device.adapters.billing.setPlan('lapsed');

    await openMilestones(device);

    expect(await screen.findByText('Bring the torch.')).toBeOnTheScreen();
  });

  test('keeps the memory of a deleted milestone', async () => {
    const { device, child } = await createMilestoneScenario();
    const { id: milestoneId } = await addCustomMilestone(device, child);
    await addMemory(device, child, { kind: 'milestone', milestoneId, title: 'By the lake' });
    await openMilestones(device);

    await selectOption('Recorded');
    await pressButton('Edit Night in a tent');
    await pressButton('Delete milestone');
    await pressButton('Delete');
    await screen.findByRole('radio', { name: 'All', checked: true });
    await selectOption('Recorded');

    expect(
      await screen.findByRole('button', { name: /^Open the memory of By the lake/ }),
    ).toBeOnTheScreen();
  });
});
