import { createServer } from 'node:http';

import type { FakeServerAdapters } from './fakes/fakeServerAdapters';
import { allowPreviewOrigin } from './previewCors';
import { DEV_RECORDS_PORT } from './settings';

/** Serves what the fakes have recorded, as lines of text for the preview. */
export function serveRecords({ mailer, pushSender }: FakeServerAdapters): void {
  const server = createServer((_request, response) => {
    const pushLines = pushSender.messages.map(
      ({ deviceOrAccountId, title, body }) => `Push to ${deviceOrAccountId}: ${title}\n${body}`
    );
    const emailLines = mailer.messages.map(
      ({ to, subject, text }) => `Email to ${to}: ${subject}\n${text}`
    );
    response.end(JSON.stringify([...pushLines, ...emailLines]));
  });
  allowPreviewOrigin(server);
  server.listen(DEV_RECORDS_PORT, '127.0.0.1');
}
