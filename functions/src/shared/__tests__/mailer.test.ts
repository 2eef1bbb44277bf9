import {once} from 'node:events';
import {createServer} from 'node:net';
import {createInterface} from 'node:readline';
import {createSmtpMailer} from '../mailer';

const MESSAGE = {to: 'ann@mail.example', text: 'Hello'};
const REPLIES = {EHLO: '250 ok', MAIL: '250 ok', RCPT: '250 ok', DATA: '354 go', '.': '250 ok'};

const mailer = createSmtpMailer();
let replies;

/** Answers each command from `replies`, and breaks the connection at a null. */
const server = createServer(socket => {
  const answer = reply => (reply === null ? socket.destroy() : socket.write(`${reply}\r\n`));
  socket.on('error', () => socket.destroy());
  answer(replies.greeting);
  createInterface(socket).on('line', line => {
    const [command] = line.split(' ');
    if (command in replies) answer(replies[command]);
  });
});

function setReplies(overrides) {
  replies = {greeting: '220 ready', ...REPLIES, ...overrides};
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.MAIL_FROM = 'hello@porchlight.example';
  process.env.SMTP_URL = `smtp://127.0.0.1:${server.address().port}`;
});

afterAll(() => server.close());

it.each([
  {greeting: null},
  {greeting: '421 busy'},
  {RCPT: '550 no'},
  {'.': '451 full'},
  {'.': null},
])('rejects when the server answers %j', async overrides => {
  setReplies(overrides);

  await expect(mailer.send(MESSAGE)).rejects.toHaveProperty('code');
});

it('sends again once the server has recovered', async () => {
  setReplies({DATA: null});
  await Promise.allSettled([mailer.send(MESSAGE)]);
  setReplies({});

  await expect(mailer.send(MESSAGE)).resolves.toBeUndefined();
});
