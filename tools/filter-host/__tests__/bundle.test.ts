import {startNodeEngine} from '../engine';
import {startQuickJsEngine} from '../quickJsEngine';
import {describeBundleVectors} from './bundleVectors';

describeBundleVectors('Node', startNodeEngine, 'records');
describeBundleVectors('QuickJS', startQuickJsEngine, 'message');
