export type OfficialContact = {name: string; purpose: string} & (
  {phoneNumber: string} | {website: string}
);

export interface Country {
  name: string;
  contacts: OfficialContact[];
  /** Where to forward a scam text, free of charge. */
  textReportNumber?: string;
}

export const COUNTRIES: Record<string, Country> = {
  US: {
    name: 'United States',
    textReportNumber: '7726',
    contacts: [
      {
        name: 'Elder Fraud Hotline',
        purpose: 'Help with reporting, on weekdays',
        phoneNumber: '833-372-8311',
      },
      {name: 'AARP Fraud Helpline', purpose: 'Free advice', phoneNumber: '877-908-3360'},
      {
        name: 'Federal Trade Commission',
        purpose: 'Report any scam',
        website: 'reportfraud.ftc.gov',
      },
      {name: 'FBI', purpose: 'Report money lost online', website: 'ic3.gov'},
      {
        name: 'Identity theft',
        purpose: 'If they have your personal details',
        website: 'identitytheft.gov',
      },
    ],
  },
  GB: {
    name: 'United Kingdom',
    textReportNumber: '7726',
    contacts: [
      {name: 'Your bank', purpose: 'One secure number for most banks', phoneNumber: '159'},
      {name: 'Report Fraud', purpose: 'Report by phone', phoneNumber: '0300 123 2040'},
      {name: 'Report Fraud online', purpose: 'Report any scam', website: 'reportfraud.police.uk'},
      {name: 'Police Scotland', purpose: 'If you live in Scotland', phoneNumber: '101'},
    ],
  },
  CA: {
    name: 'Canada',
    textReportNumber: '7726',
    contacts: [
      {
        name: 'Anti-Fraud Centre',
        purpose: 'Also tell your local police',
        phoneNumber: '1-888-495-8501',
      },
      {
        name: 'Anti-Fraud Centre online',
        purpose: 'Report any scam',
        website: 'antifraudcentre-centreantifraude.ca',
      },
    ],
  },
  AU: {
    name: 'Australia',
    contacts: [
      {name: 'IDCARE', purpose: 'Free help if they have your details', phoneNumber: '1800 595 160'},
      {name: 'Cyber Security Hotline', purpose: 'Advice by phone', phoneNumber: '1300 292 371'},
      {name: 'Scamwatch', purpose: 'Report any scam', website: 'scamwatch.gov.au'},
      {
        name: 'ReportCyber',
        purpose: 'Report to the police',
        website: 'cyber.gov.au/report-and-recover/report',
      },
    ],
  },
};

export const GENERAL_REPORTING_STEPS = [
  'Tell your local police, on their non-emergency number, and ask for a report number.',
  'Give that number to your bank.',
  'Ask the police whether your country has a service for reporting fraud.',
];
