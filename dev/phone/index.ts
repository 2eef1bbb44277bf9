import '../../src/native/phone/installTextDecoder';
import {createPhoneServices} from '../../src/native/phone/createPhoneServices';
import {startPhoneApp} from '../../src/startPhoneApp';
import {connectToEmulators, EMULATOR_SETTINGS} from '../stand-ins/emulatorBackend';

// Real phone adapters against the emulators, whose ports the phone reaches on its own loopback.
const services = createPhoneServices(EMULATOR_SETTINGS);
connectToEmulators(services.backend);
startPhoneApp(services);
