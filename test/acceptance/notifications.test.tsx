import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { selectCurrentCircle } from '../../apps/family/src/circles/circleSlice';
import { createTestCircle, createTestInvitation } from '../fixtures/circles';
import { fillField, pressControl, renderPhone, setUpTestServer } from '../support/renderApps';
import { startTestPhone } from '../support/testClients';

const server = setUpTestServer();
let openCircle, otherCircle, phone;

beforeEach(async () => {
  openCircle = await createTestCircle(server, { seniorName: 'Rosa' });
  otherCircle = await createTestCircle(server, { seniorName: 'Walter' });
  const { code } = await createTestInvitation(otherCircle);
  await openCircle.owner.agent.post('/memberships').send({ code }).expect(201);
  phone = await startTestPhone(server, { account: openCircle.owner });
});

function expectTodayTab(screen, circle) {
  return waitFor(() => {
    expect(selectCurrentCircle(phone.getState()).id).toBe(circle.id);
    expect(screen.getByLabelText('Today')).toBeSelected();
  });
}

it('a notification that launches the app opens its circle', async () => {
  phone.localNotifications.emitPress(otherCircle.id);
  await expectTodayTab(renderPhone(phone), otherCircle);
});

it('a notification of the open circle selects the Today tab', async () => {
  const screen = renderPhone(phone);
  fireEvent.press(await screen.findByLabelText('Reminders'));
  act(() => phone.localNotifications.emitPress(openCircle.id));
  await expectTodayTab(screen, openCircle);
});

it('a notification of another circle asks before it discards an unsaved form', async () => {
  const screen = renderPhone(phone);
  fireEvent.press(await screen.findByLabelText('Reminders'));
  await pressControl(screen, 'New reminder');
  await fillField(screen, 'Title', 'Eye drops');
  act(() => phone.localNotifications.emitPress(otherCircle.id));
  await pressControl(screen, 'Discard');
  await expectTodayTab(screen, otherCircle);
});
