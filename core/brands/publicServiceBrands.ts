import {parseBrandTable, type Brand} from './brand';

const COURIERS = `
USPS | usps uspostalservice | usps.com usps.gov uspis.gov
UPS | ups | ups.com theupsstore.com
FedEx | fedex | fedex.com
DHL | dhl | dhl.com dhl.de dhl.co.uk dhlparcel.co.uk dhlparcel.nl dhlecommerce.co.uk dhl
Royal Mail | royalmail | royalmail.com royalmailgroup.com ryml.me
Post Office | postoffice | postoffice.co.uk
Parcelforce | parcelforce | parcelforce.com parcelforce.net
Evri | evri myhermes | evri.com evri.link myhermes.co.uk
DPD | dpd | dpd.co.uk dpd.com dpdlocal.co.uk dpd.de dpdgroup.com dpdlocal-online.co.uk
Yodel | yodel | yodel.co.uk
InPost | inpost | inpost.co.uk inpost.pl inpost.eu
Canada Post | canadapost postescanada | canadapost-postescanada.ca canadapost.ca postescanada.ca
Purolator | purolator | purolator.com
Australia Post | auspost australiapost | auspost.com.au mypo.st
StarTrack | startrack | startrack.com.au
Aramex | aramex | aramex.com aramex.com.au
An Post | anpost | anpost.com anpost.ie
NZ Post | nzpost | nzpost.co.nz
Correos | correos | correos.es correos.com
`;

const AGENCIES = `
IRS | irs internalrevenueservice | irs.gov
Social Security | ssa socialsecurity | ssa.gov socialsecurity.gov
Medicare | medicare | medicare.gov cms.gov
DMV | dmv | dmv.ca.gov dmv.ny.gov
FBI | fbi | fbi.gov ic3.gov
FTC | ftc | ftc.gov
HMRC | hmrc | hmrc.gov.uk tax.service.gov.uk
GOV.UK | govuk | gov.uk
DVLA | dvla | dvla.gov.uk
DWP | dwp | dwp.gov.uk
NHS | nhs | nhs.uk nhs.net nhs.scot nhs.wales
TV Licensing | tvlicensing tvlicence | tvlicensing.co.uk
Canada Revenue Agency | cra canadarevenue canadarevenueagency | canada.ca cra-arc.gc.ca
Service Canada | servicecanada | servicecanada.gc.ca
ServiceOntario | serviceontario | ontario.ca serviceontario.ca
myGov | mygov | my.gov.au
Australian Taxation Office | ato | ato.gov.au
Services Australia | servicesaustralia centrelink | servicesaustralia.gov.au centrelink.gov.au
`;

const TOLL_OPERATORS = `
E-ZPass | ezpass | e-zpassiag.com e-zpassny.com ezpassnj.com ezpassva.com ezpassnh.com ezpassritba.com driveezmd.com ezpassde.com ezpassmd.com ezpassmaineturnpike.com
SunPass | sunpass | sunpass.com
FasTrak | fastrak bayareafastrak | bayareafastrak.org fastrak.org
The Toll Roads | thetollroads | thetollroads.com
TxTag | txtag | txtag.org
EZDriveMA | ezdrivema | ezdrivema.com
Peach Pass | peachpass | peachpass.com mypeachpass.com
Illinois Tollway | illinoistollway getipass | illinoistollway.com getipass.com
PA Turnpike | paturnpike | paturnpike.com paturnpiketollbyplate.com
Good To Go | mygoodtogo | mygoodtogo.com
407 ETR | 407etr | 407etr.com
Linkt | linkt | linkt.com.au
`;

export const PUBLIC_SERVICE_BRANDS: readonly Brand[] = [
  ...parseBrandTable('courier', COURIERS),
  ...parseBrandTable('government', AGENCIES),
  ...parseBrandTable('toll', TOLL_OPERATORS),
];
