import type {HostModel, LinkModel} from '@porchlight/core/links/model/scoring';
import {writeGeneratedModule} from '../generatedModule';
import {readLinkData} from '../links/examples';
import {trainModels} from '../links/pipeline';
import {createRankingFilter, createShippedFilter} from '../links/wellKnownFilter';

export function train(dataDirectory: string): void {
  const data = readLinkData(dataDirectory);
  const {scorers, hostTrees, linkTrees, thresholds} = trainModels(data, createRankingFilter(data));
  const {block: blockThreshold, ...linkThresholds} = thresholds;
  const hostModel: HostModel = {scorers: scorers.host, trees: hostTrees, blockThreshold};
  const linkModel: LinkModel = {
    scorers: scorers.path,
    trees: linkTrees,
    thresholds: linkThresholds,
  };
  writeGeneratedModule('core/links/model/hostModel.generated.ts', {HOST_MODEL: hostModel});
  writeGeneratedModule('core/links/model/linkModel.generated.ts', {LINK_MODEL: linkModel});
  writeGeneratedModule('core/links/model/wellKnownDomains.generated.ts', {
    WELL_KNOWN_DOMAINS: createShippedFilter(data),
  });
  console.log('Thresholds', thresholds);
}
