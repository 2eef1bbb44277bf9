import './src/native/phone/installTextDecoder';
import {readBackendSettings} from './src/config/backendSettings';
import {readMailSettings} from './src/config/mailProviders';
import {createPhoneServices} from './src/native/phone/createPhoneServices';
import {startPhoneApp} from './src/startPhoneApp';

startPhoneApp(createPhoneServices(readBackendSettings(), readMailSettings()));
