import type {Runtime} from '../../src/services/runtime';
import type {StandIns} from '../stand-ins/createStandIns';
import type {FakePushGateway} from '../stand-ins/pushGateway';

/** What every section of the control panel receives. */
export interface PanelProps {
  standIns: StandIns;
  pushGateway: FakePushGateway;
  runtime: Runtime;
}
