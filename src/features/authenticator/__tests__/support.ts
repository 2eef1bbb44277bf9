import {act, screen, userEvent} from '@testing-library/react-native';
import {createTestServices} from '../../../__tests__/support/createTestServices';
import {renderApp} from '../../../__tests__/support/renderApp';
import {addAccounts} from '../accountChanges';
import {getVault} from '../vault';

/** Opens the Codes tab on a locked vault, at 31 s: the code of `SECRET` is then 996554. */
export async function openCodes(drafts = [], prepareServices = () => {}) {
  const clock = {nowMs: 31_000};
  const services = {...createTestServices(), getNowMs: () => clock.nowMs};
  if (drafts.length > 0) {
    // A copy of the services has a vault of its own, as an earlier run of the app had.
    await addAccounts({...services}, drafts);
  }
  prepareServices(services);
  await renderApp({services, route: {name: 'Codes'}});
  return {services, clock};
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function setForeground({appState}, isForeground) {
  await act(async () => appState.setState({isForeground}));
}

export async function readSavedIssuers(services) {
  const accounts = await getVault({...services}).unlock();
  return accounts.map(account => account.issuer);
}
