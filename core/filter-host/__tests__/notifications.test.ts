import {MINUTE_MS} from '../../time';
import {createBlockNotifier} from '../notifications';

function listNotified(domains, intervalMs) {
  let now = 0;
  const getNotification = createBlockNotifier(() => (now += intervalMs));
  return domains.filter(
    (domain, index) => getNotification({id: `e${index}`, domain, category: 'scam'}) !== null,
  );
}

it('announces only the first three of a burst of blocks', () => {
  expect(listNotified(['a.test', 'b.test', 'c.test', 'd.test'], 100)).toEqual([
    'a.test',
    'b.test',
    'c.test',
  ]);
});

it('stops announcing a site that an app keeps retrying, but not other sites', () => {
  const notified = listNotified([...Array(10).fill('a.test'), 'b.test'], 2 * MINUTE_MS);

  expect(notified).toEqual(['a.test', 'a.test', 'a.test', 'b.test']);
});

it('shows neither the site nor the category of an adult block', () => {
  const {title, body} = createBlockNotifier(() => 0)({
    id: 'e1',
    domain: 'private.test',
    category: 'adult',
  });

  expect(`${title} ${body}`).not.toMatch(/private\.test|adult/i);
});
