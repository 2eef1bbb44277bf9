import {getDocFromServer} from 'firebase/firestore';
import {createTestServices, openTestSession} from '../../../__tests__/support/createTestServices';
import {checkSession} from '../watchAccount';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  getDocFromServer: jest.fn(),
}));

it.each([
  ['permission-denied', 1],
  ['unavailable', 0],
])('after %s in the background, signs out %i time', async (code, expectedCount) => {
  const services = createTestServices();
  services.connectivity.setState({isOnline: true});
  const signOut = jest.spyOn(services.backend.auth, 'signOut').mockResolvedValue();
  jest.mocked(getDocFromServer).mockRejectedValue({code});

  await Promise.allSettled([checkSession(await openTestSession(services))]);

  expect(signOut).toHaveBeenCalledTimes(expectedCount);
});
