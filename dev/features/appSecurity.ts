import {replaceThreatList} from '../../functions/src/app-security/threatList';
import {SAMPLE_THREAT_INDICATORS} from '../sample-data/sampleApps';
import type {DevFeature} from './devFeature';

export const appSecurityFeature: DevFeature = {
  seedSharedData: dependencies => replaceThreatList(dependencies, SAMPLE_THREAT_INDICATORS),
};
