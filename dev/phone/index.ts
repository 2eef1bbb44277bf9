import '../../src/native/phone/installTextDecoder';
import {createPhoneServices} from '../../src/native/phone/createPhoneServices';
import {startPhoneApp} from '../../src/startPhoneApp';
import {createLocalMailSettings} from '../mail-providers/settings';
import {connectToEmulators, DEV_SERVER_URL, EMULATOR_SETTINGS} from '../stand-ins/emulatorBackend';

// Real phone adapters against the emulators, whose ports the phone reaches on its own loopback.
const mailSettings = createLocalMailSettings(DEV_SERVER_URL, 'porchlight://oauth/local');
const services = createPhoneServices(EMULATOR_SETTINGS, mailSettings);
connectToEmulators(services.backend);
startPhoneApp(services);
