import {writeGeneratedModule} from '../generatedModule';
import {readLinkData} from '../links/examples';
import {trainModels} from '../links/pipeline';
import {createShippedFilter} from '../links/wellKnownFilter';

export function trainModel(dataDirectory: string): void {
  const data = readLinkData(dataDirectory);
  const {host, link} = trainModels(data);
  const {scorers, trees, blockThreshold} = host;
  writeGeneratedModule('core/links/model/hostModel.generated.ts', {
    HOST_MODEL: {scorers, trees, blockThreshold},
  });
  writeGeneratedModule('core/links/model/linkModel.generated.ts', {LINK_MODEL: link});
  writeGeneratedModule('core/links/model/wellKnownDomains.generated.ts', {
    WELL_KNOWN_DOMAINS: createShippedFilter(data),
  });
  console.log('Thresholds', {block: blockThreshold, ...link.thresholds});
}
