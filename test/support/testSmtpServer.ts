import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

function decodeQuotedPrintable(encoded: string) {
  const unwrapped = encoded.replaceAll('=\r\n', '');
  return decodeURIComponent(unwrapped.replaceAll('%', '%25').replaceAll('=', '%'));
}

/** Starts an SMTP server on loopback. While `isAvailable` is false, it refuses connections. */
export async function startTestSmtpServer() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(smtp.isAvailable ? null : new Error('Unavailable')),
    async onData(stream, { envelope }, callback) {
      const [header, ...paragraphs] = (await readText(stream)).split('\r\n\r\n');
      smtp.messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        headerLines: header.split('\r\n'),
        body: decodeQuotedPrintable(paragraphs.join('\r\n\r\n')),
      });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const smtp = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    isAvailable: true,
    messages: [],
    close: () => new Promise(resolve => server.close(resolve)),
  };
  return smtp;
}
