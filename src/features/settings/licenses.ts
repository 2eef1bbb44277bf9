import packageLicenses from './packageLicenses.generated.json';

export interface License {
  name: string;
  license: string;
  text: string;
}

/** Native libraries and data, which no package.json lists. */
const OTHER_LICENSES: License[] = [];

export const LICENSES: License[] = [...OTHER_LICENSES, ...packageLicenses];
