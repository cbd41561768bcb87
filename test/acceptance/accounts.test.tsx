import { randomUUID } from 'node:crypto';

import { fireEvent } from '@testing-library/react-native';

import { TAP_GUARD_MS } from '../../apps/tablet/src/alerts/useTapGuard';
import {
  addTestMember,
  createTestAccount,
  createTestCircle,
  createTestDevice,
  createTestReminder,
} from '../fixtures/circles';
import { findResetCode, findVerificationCode } from '../fixtures/emailCodes';
import {
  fillField,
  pressControl,
  renderPhone,
  renderTabletSettings,
  setUpTestServer,
} from '../support/renderApps';
import { startTestPhone, startTestTablet } from '../support/testClients';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();

async function openPhone(account?) {
  const phone = await startTestPhone(server, { account });
  return { phone, screen: renderPhone(phone) };
}

async function openMoreItem(screen, name) {
  fireEvent.press(await screen.findByLabelText('More'));
  fireEvent.press(await screen.findByText(name));
}

describe('signing in', () => {
  it.each([
    ['wrong credentials', true, /email and password don't match/],
    ['an unreachable server', false, /Can't reach Kinbell/],
  ])('explains %s and keeps the input', async (_description, isOnline, expectedMessage) => {
    const { phone, screen } = await openPhone();
    phone.setOnline(isOnline);
    await fillField(screen, 'Email', 'ana@example.com');
    await fillField(screen, 'Password', 'wrong password');
    await pressControl(screen, 'Sign in');

    expect(await screen.findByText(expectedMessage)).toBeTruthy();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong password');
  });

  it('works with a mailed code after the password was forgotten', async () => {
    const { email } = await createTestAccount(server);
    const { screen } = await openPhone();
    await fillField(screen, 'Email', email);
    await pressControl(screen, 'Forgot your password?');
    await pressControl(screen, 'Send code');
    const code = await waitUntil(async () =>
      findResetCode(await server.runCommand('listMail'), email)
    );
    await fillField(screen, 'Code from the email', code.toLowerCase());
    await fillField(screen, 'New password', randomUUID());
    await pressControl(screen, 'Save and sign in');

    expect(await screen.findByText('No tablet yet')).toBeTruthy();
  });
});

describe('the Account screen of a person without a circle', () => {
  async function openAccount() {
    const account = await createTestAccount(server);
    const { phone, screen } = await openPhone(account);
    await pressControl(screen, 'Account');
    return { account, phone, screen };
  }

  it('saves a change after the access token has expired', async () => {
    const { phone, screen } = await openAccount();
    await server.advanceToTime('08:00');
    await pressControl(screen, 'Español', 'radio');

    expect(await screen.findByText('Cerrar sesión')).toBeTruthy();
    expect(phone.proxy.requestLog).toContain('POST /auth/refresh');
  });

  it('removes its banner once the email is verified', async () => {
    const { account, screen } = await openAccount();
    const code = findVerificationCode(await server.runCommand('listMail'), account.email);
    await pressControl(screen, 'Confirm your email');
    await fillField(screen, 'Code from the email', code);
    await pressControl(screen, 'Confirm');

    await screen.findByText('Sign out');
    expect(screen.queryByText('Confirm your email')).toBeNull();
  });

  it('signs out', async () => {
    const { screen } = await openAccount();
    await pressControl(screen, 'Sign out');
    await pressControl(screen, 'Yes, sign out');

    expect(await screen.findByText('Sign in')).toBeTruthy();
  });

  it('deletes the account and its data on the phone', async () => {
    const { account, phone, screen } = await openAccount();
    await pressControl(screen, 'Delete account');
    await fillField(screen, 'Password', account.password);
    await pressControl(screen, 'Delete my account');

    await screen.findByText('Sign in');
    expect([...phone.storage.entries.values()].join()).not.toContain(account.email);
  });
});

describe('a circle', () => {
  it('is joined by pasting the shared invitation', async () => {
    const owner = await openPhone((await createTestCircle(server)).owner);
    await openMoreItem(owner.screen, 'Members');
    await pressControl(owner.screen, 'Invite someone');
    await pressControl(owner.screen, 'Share');

    const { screen } = await openPhone(await createTestAccount(server, { displayName: 'David' }));
    await pressControl(screen, 'Join with a code');
    await fillField(screen, 'Invitation code', owner.phone.shareSheet.texts[0]);
    await pressControl(screen, 'Join');

    expect(await screen.findByLabelText('More')).toBeTruthy();
    expect(screen.getByText('Rosa')).toBeTruthy();
  });

  it("disappears from a removed member's phone", async () => {
    const circle = await createTestCircle(server);
    const member = await openPhone(await addTestMember(server, circle));
    const { screen } = await openPhone(circle.owner);
    await openMoreItem(screen, 'Members');
    await pressControl(screen, 'Remove David');
    await pressControl(screen, 'Remove');

    expect(await member.screen.findByText('No tablet yet')).toBeTruthy();
  });

  it('is left by a member', async () => {
    const { screen } = await openPhone(await addTestMember(server, await createTestCircle(server)));
    await openMoreItem(screen, 'Leave this circle');
    await pressControl(screen, 'Leave');

    expect(await screen.findByText('No tablet yet')).toBeTruthy();
  });

  it('tells the owner to switch off a replaced tablet', async () => {
    const { screen } = await openPhone((await createTestCircle(server)).owner);
    await openMoreItem(screen, 'Replace the tablet');
    await fillField(screen, 'Code on the tablet', (await createTestDevice(server)).pairingCode);
    await pressControl(screen, 'Connect');

    expect(await screen.findByText('Switch the old tablet off')).toBeTruthy();
  });
});

describe('tablet Settings', () => {
  it('acceptance check 12: the volume slider still reads 80 after a relaunch', async () => {
    const tablet = await startTestTablet(server, { circle: await createTestCircle(server) });
    const screen = await renderTabletSettings(tablet);
    await pressControl(screen, 'Louder');
    expect(await waitUntil(() => tablet.synthesizer.utterances[0])).toMatchObject({ volume: 0.8 });
    screen.unmount();
    await tablet.restartApp();

    const slider = await (await renderTabletSettings(tablet)).findByRole('slider');
    expect(slider).toHaveAccessibilityValue({ now: 80 });
  });

  it('overrides the device language until Device is chosen again', async () => {
    const tablet = await startTestTablet(server, { circle: await createTestCircle(server) });
    const screen = await renderTabletSettings(tablet);
    await pressControl(screen, '中文', 'radio');
    await pressControl(screen, '跟随系统', 'radio');

    expect(await screen.findByText('Text size')).toBeTruthy();
  });

  it('lists a member as soon as the owner lets them see confirmations', async () => {
    const circle = await createTestCircle(server);
    await addTestMember(server, circle);
    const tabletScreen = await renderTabletSettings(await startTestTablet(server, { circle }));
    const { screen } = await openPhone(circle.owner);
    await openMoreItem(screen, 'Members');
    await pressControl(screen, 'David sees confirmations', 'switch');

    expect(await tabletScreen.findByText('Ana, David')).toBeTruthy();
  });

  it('warns about an unsent confirmation before unpairing', async () => {
    const circle = await createTestCircle(server);
    await createTestReminder(circle);
    const tablet = await startTestTablet(server, { circle });
    tablet.setOnline(false);
    await server.advanceToTime('08:00');
    await tablet.speakTranscript('done');
    await tablet.restartApp();
    const screen = await renderTabletSettings(tablet);
    await pressControl(screen, 'Unpair this tablet');
    await screen.findByText('Unpair this tablet?');
    server.clock.advance(TAP_GUARD_MS);
    await pressControl(screen, 'Yes, unpair');

    expect(await screen.findByText(/1 confirmation hasn't reached your family/)).toBeTruthy();
  });
});
