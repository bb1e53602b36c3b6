// An SMTP server on a free loopback port. It prints the port, then one JSON line
// for each message. The argument is a JSON object of smtp-server options, and
// `rejectedRecipient` names an address that gets a temporary failure.
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const { rejectedRecipient, ...options } = JSON.parse(process.argv[2]);

const server = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  ...options,
  onAuth({ username, password }, _session, callback) {
    callback(null, { user: `${username}:${password}` });
  },
  onRcptTo({ address }, _session, callback) {
    const error = Object.assign(new Error('Try later'), { responseCode: 451 });
    callback(address === rejectedRecipient ? error : null);
  },
  async onData(stream, session, callback) {
    const delivery = {
      recipients: session.envelope.rcptTo.map(({ address }) => address),
      login: session.user || null,
      is_encrypted: session.secure,
      source: await text(stream),
    };
    process.stdout.write(`${JSON.stringify(delivery)}\n`, () => callback());
  },
});

server.on('error', error => console.error(error.message));
server.listen(0, '127.0.0.1', () => console.log(server.server.address().port));
