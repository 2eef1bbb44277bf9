import {startJavaScriptCoreEngine} from '../javaScriptCoreEngine';
import {describeBundleVectors} from './bundleVectors';

describeBundleVectors('JavaScriptCore', startJavaScriptCoreEngine, 'records');
