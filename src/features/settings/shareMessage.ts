import {readDownloadUrl} from '../../config/downloadUrl';

export function createShareMessage(): string {
  const url = readDownloadUrl();
  const directions = url
    ? `You can get it here: ${url}`
    : 'Search for “Porchlight” in the App Store or on Google Play.';
  return `I use Porchlight to stop scam websites and spot fake messages. It could protect you too. ${directions}`;
}
