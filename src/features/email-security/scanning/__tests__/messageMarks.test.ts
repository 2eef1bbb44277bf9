import {PROVIDERS, setUpProviderServer} from '../../__tests__/providerServer';
import {applyMessageMarks, hasMarkChanges} from '../messageMarks';

const {connectMailbox} = setUpProviderServer();

const LABEL = ['Likely scam'];

describe.each(PROVIDERS)('marks in %s', provider => {
  async function createMarkedMessage(risk) {
    const {account, client, deliver} = await connectMailbox(provider);
    const message = deliver('text');
    const createFinding = verdict => ({message_ref: message.id, risk, user_verdict: verdict});
    let appliedMarks;
    return {
      account,
      message,
      isPending: verdict => hasMarkChanges(createFinding(verdict), appliedMarks),
      applyVerdict: verdict =>
        applyMessageMarks(client, createFinding(verdict), appliedMarks, async marks => {
          appliedMarks = marks;
        }),
    };
  }

  it.each([
    ['high', ['none'], 'inbox', LABEL],
    ['high', ['none', 'safe'], 'inbox', []],
    ['high', ['none', 'safe', 'none'], 'inbox', LABEL],
    ['high', ['none', 'scam'], 'junk', LABEL],
    ['high', ['none', 'scam', 'none'], 'inbox', LABEL],
    ['high', ['scam', 'safe'], 'inbox', []],
    ['medium', ['none'], 'inbox', []],
    ['medium', ['scam'], 'junk', []],
    ['medium', ['scam', 'none'], 'inbox', []],
  ])(
    'leaves %s-risk mail after verdicts %j in %s with %j',
    async (risk, verdicts, location, labels) => {
      const {message, applyVerdict} = await createMarkedMessage(risk);

      for (const verdict of verdicts) {
        await applyVerdict(verdict);
      }

      expect(message).toMatchObject({location, labels});
    },
  );

  it('keeps a change pending while the provider fails', async () => {
    const {account, applyVerdict, isPending} = await createMarkedMessage('high');
    account.fault = {type: 'server_error'};

    await expect(applyVerdict('scam')).rejects.toMatchObject({kind: 'provider'});
    expect(isPending('scam')).toBe(true);
  });

  it('ends a change whose message the user has deleted', async () => {
    const {account, applyVerdict, isPending} = await createMarkedMessage('high');
    account.messages = [];

    await applyVerdict('scam');

    expect(isPending('scam')).toBe(false);
  });
});
