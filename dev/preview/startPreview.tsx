import {registerRootComponent} from 'expo';
import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {loadRuntime} from '../../src/navigation/loadRuntime';
import {runDetached} from '../../src/services/log';
import {createFirestorePushGateway} from '../../src/services/pushGateway';
import type {Services} from '../../src/services/services';
import {createStandIns} from '../stand-ins/createStandIns';
import {createEmulatorBackend} from '../stand-ins/emulatorBackend';
import {createFakePushGateway} from '../stand-ins/pushGateway';
import {ControlPanel} from './panel/ControlPanel';
import type {PanelProps} from './panelProps';
import {simulateConnectivity} from './simulateConnectivity';

/** The panel shares this frame's objects, and draws into the page around the frame. */
function showControlPanel(props: PanelProps): void {
  const container = window.parent.document.createElement('div');
  window.parent.document.querySelector('#panel')?.replaceChildren(container);
  createRoot(container).render(<ControlPanel {...props} />);
}

export function startPreview(): void {
  const standIns = createStandIns(localStorage);
  const backend = createEmulatorBackend(browserLocalPersistence);
  simulateConnectivity(standIns.connectivity, backend.firestore);
  const pushGateway = createFakePushGateway();
  const services: Services = {
    ...standIns,
    backend,
    createPushGateway(session) {
      const firestoreGateway = createFirestorePushGateway(session);
      firestoreGateway.onMessage(pushGateway.deliver);
      return {...pushGateway, register: () => firestoreGateway.register()};
    },
  };
  registerRootComponent(() => <App services={services} />);
  runDetached(
    'control_panel_failed',
    loadRuntime(services).then(runtime => showControlPanel({standIns, pushGateway, runtime})),
  );
}
