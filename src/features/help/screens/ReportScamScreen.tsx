import {useState, type ReactElement} from 'react';
import {createCallUrl} from '../../../services/contacts';
import {Card} from '../../../shared/components/Card';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {RadioGroup} from '../../../shared/components/RadioGroup';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {Steps} from '../../../shared/components/Steps';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/hooks/useRuntime';
import {COUNTRIES, GENERAL_REPORTING_STEPS, type OfficialContact} from '../officialContacts';

const OTHER_COUNTRY = 'other';

const COUNTRY_OPTIONS = [
  ...Object.entries(COUNTRIES).map(([value, {name}]) => ({value, title: name})),
  {value: OTHER_COUNTRY, title: 'Somewhere else'},
];

function OfficialContactRow({contact}: {contact: OfficialContact}): ReactElement {
  const {links} = useServices();
  const isPhone = 'phoneNumber' in contact;
  const open = useAsyncAction(() =>
    links.openUrl(isPhone ? createCallUrl(contact.phoneNumber) : `https://${contact.website}`),
  );
  return (
    <ListRow
      title={contact.name}
      subtitle={[contact.purpose, isPhone ? contact.phoneNumber : contact.website]}
      icon={isPhone ? 'phone' : 'web'}
      onPress={open.run}
    />
  );
}

export function ReportScamScreen(): ReactElement {
  const {countryCode} = useServices().deviceInfo;
  const [selectedCode, setSelectedCode] = useState(
    countryCode && countryCode in COUNTRIES ? countryCode : OTHER_COUNTRY,
  );
  const country = COUNTRIES[selectedCode];
  return (
    <Screen key={selectedCode} title="Report it">
      <SectionLabel>{country?.name ?? 'In any country'}</SectionLabel>
      {country ? (
        <ListGroup>
          {country.contacts.map(contact => (
            <OfficialContactRow key={contact.name} contact={contact} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Steps steps={GENERAL_REPORTING_STEPS} />
        </Card>
      )}
      {country?.textReportNumber && (
        <Notice
          icon="message-text"
          message={`Forward scam texts to ${country.textReportNumber}. It is free.`}
        />
      )}
      <SectionLabel>Where do you live?</SectionLabel>
      <RadioGroup
        label="Country"
        options={COUNTRY_OPTIONS}
        value={selectedCode}
        onChange={setSelectedCode}
      />
    </Screen>
  );
}
