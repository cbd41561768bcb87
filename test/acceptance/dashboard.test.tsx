import { fireEvent, waitFor } from '@testing-library/react-native';

import {
  addTestMember,
  createAgent,
  createTestCircle,
  createTestReminder,
  listTestOccurrences,
  reportOccurrence,
  updateTestReminder,
} from '../fixtures/circles';
import { sendTestHeartbeat } from '../fixtures/devices';
import { buildConfirmation } from '../fixtures/reminders';
import { uploadTestVideo } from '../fixtures/uploads';
import { fillField, pressControl, renderPhone, setUpTestServer } from '../support/renderApps';
import { startTestPhone } from '../support/testClients';

const server = setUpTestServer();
let circle, reminder, occurrence, phone;

beforeEach(async () => {
  circle = await createTestCircle(server);
  reminder = await createTestReminder(circle, { note: '5 mg' });
  [occurrence] = await listTestOccurrences(circle);
  await sendTestHeartbeat(server, circle, [reminder]);
});

async function openDashboard(account = circle.owner) {
  phone = await startTestPhone(server, { account });
  return renderPhone(phone);
}

async function openEditor() {
  const screen = await openDashboard();
  fireEvent.press(await screen.findByLabelText('Reminders'));
  fireEvent.press(await screen.findByText(/Every day/));
  return screen;
}

describe('dashboard', () => {
  it("shows yesterday's miss the next morning", async () => {
    const miss = { state: 'missed', missedReason: 'noResponse', rangAt: occurrence.dueAt };
    await reportOccurrence(circle, occurrence, miss);
    await server.advanceToTime('06:00', '2027-01-12');
    const screen = await openDashboard();

    expect(await screen.findByText('Rang yesterday at 8:00 AM, no answer')).toBeTruthy();
  });

  it('gives the video player a valid token after the access token has expired', async () => {
    const videoPath = await uploadTestVideo(circle);
    await reportOccurrence(
      circle,
      occurrence,
      buildConfirmation('08:02', { confirmedBy: 'video', videoPath })
    );
    const screen = await openDashboard();
    await screen.findByText('Recent confirmations');
    await server.advanceToTime('12:00');
    fireEvent.press(screen.getAllByLabelText('Play the video for Blood pressure pill')[0]);

    const { uri, headers } = (await screen.findByTestId('videoPlayer')).props.source;
    expect((await createAgent(server).get(new URL(uri).pathname).set(headers)).status).toBe(200);
  });

  it('warns that the list may be outdated when a refetch fails', async () => {
    const screen = await openDashboard();
    await screen.findByText('Blood pressure pill');
    phone.proxy.getFault = () => 'dropResponse';
    await reportOccurrence(circle, occurrence, buildConfirmation('08:02'));

    expect(await screen.findByText(/this may be out of date/)).toBeTruthy();
  });

  it('opens a day of an earlier week', async () => {
    await reportOccurrence(circle, occurrence, buildConfirmation('08:02'));
    await server.advanceToTime('07:00', '2027-01-19');
    const screen = await openDashboard();
    fireEvent.press(await screen.findByLabelText(/^Monday, January 18/));
    fireEvent.press(await screen.findByLabelText('Earlier week'));

    expect(await screen.findByText('Done by voice · 8:02')).toBeTruthy();
  });

  it('shows the schedule without requesting occurrences when seesConfirmations is false', async () => {
    const screen = await openDashboard(await addTestMember(server, circle));
    await screen.findByText('Blood pressure pill');

    expect(phone.proxy.requestLog.filter(line => /occurrences|history/.test(line))).toEqual([]);
  });

  it('closes History and evicts the states when seesConfirmations is removed', async () => {
    await reportOccurrence(circle, occurrence, buildConfirmation('08:02'));
    const member = await addTestMember(server, circle, { seesConfirmations: true });
    const screen = await openDashboard(member);
    fireEvent.press(await screen.findByLabelText(/^Monday, January 11/));
    await screen.findByText('Done by voice · 8:02');
    await circle.owner.agent
      .patch(`${circle.path}/members/${member.id}`)
      .send({ seesConfirmations: false });

    await screen.findByText("Today's schedule");
    expect(screen.queryAllByText(/by voice/, { includeHiddenElements: true })).toHaveLength(0);
    await waitFor(() => expect(JSON.stringify(phone.getState())).not.toContain(occurrence.id));
  });
});

describe('reminder editor', () => {
  it("combines the input with another member's newer edit", async () => {
    const screen = await openEditor();
    await fillField(screen, 'Title', 'Heart pill');
    await updateTestReminder(circle, reminder, { title: 'Morning pill', note: '10 mg' });
    await pressControl(screen, 'Save');

    await screen.findByText('This reminder changed while you were editing');
    expect(screen.getByText('Morning pill')).toBeTruthy();
    await pressControl(screen, 'Review my edits');
    await pressControl(screen, 'Save');

    await screen.findByText('Heart pill');
    expect(await listTestOccurrences(circle)).toMatchObject([
      { title: 'Heart pill', note: '10 mg' },
    ]);
  });

  it('marks a pause that has not reached the tablet', async () => {
    const screen = await openEditor();
    await pressControl(screen, 'Pause this reminder', 'switch');
    await pressControl(screen, 'Save');

    await screen.findByText('Paused');
    expect(screen.getByText('Not on the tablet yet')).toBeTruthy();
  });

  it('lists a deleted reminder until the tablet has removed it', async () => {
    const screen = await openEditor();
    await pressControl(screen, 'Delete reminder');
    await pressControl(screen, 'Delete');
    await screen.findByText('Deleted');

    await sendTestHeartbeat(server, circle, []);
    expect(await screen.findByText('No reminders yet')).toBeTruthy();
  });
});
