// The child process of `startTestServer`. It answers the commands below over IPC.
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { allowPreviewOrigin } from '../../dev/previewCors';
import { parseTime } from '../fixtures/reminders';
import { startTestApp } from './testApp';

const clock = createFakeClock(parseTime('07:00'), { isRunning: true });
const app = await startTestApp({ adapters: { clock } });
allowPreviewOrigin(app.httpServer);

const commands = {
  setTime: epochMs => clock.setTime(epochMs),
  runJobs: () => app.runJobs(),
  listPushes: () => app.pushSender.messages,
  listMail: () => app.mailer.messages,
};

process.on('message', async ({ requestId, command, argument }) => {
  process.send({ requestId, result: await commands[command](argument) });
});
process.once('disconnect', () => {
  app.httpServer.closeAllConnections();
  void app.close().finally(() => process.exit());
});
process.send({ url: app.url, jwtSecret: app.jwtSecret, databaseUrl: app.databaseUrl });
