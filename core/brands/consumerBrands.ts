import {parseBrandTable, type Brand} from './brand';

const TECHNOLOGY_COMPANIES = `
Apple | apple appleid icloud itunes | apple.com icloud.com appleid.com icloud.com.cn apple.co me.com itunes.com apple.news cdn-apple.com apple-dns.net icloud-content.com apple-cloudkit.com apple
Microsoft | microsoft office365 outlook onedrive hotmail sharepoint microsoftonline | microsoft.com live.com office.com outlook.com office365.com microsoftonline.com microsoftonline-p.com microsoftonline-p.net microsoft.us office365.us microsoft365.com hotmail.com onedrive.com sharepoint.com office.net msn.com aka.ms xbox.com microsoft
Google | google gmail | google.com gmail.com google.co.uk google.ca google.com.au g.co googlemail.com googleapis.com gstatic.com google
YouTube | youtube | youtube.com youtu.be
Facebook | facebook meta | facebook.com fb.com meta.com fb.me messenger.com facebookmail.com fbcdn.net facebook.net facebook-hardware.com
Instagram | instagram | instagram.com cdninstagram.com ig.me
WhatsApp | whatsapp | whatsapp.com whatsapp.net wa.me
Telegram | telegram | telegram.org t.me telegram.me
TikTok | tiktok | tiktok.com tiktokv.com tiktokcdn.com
LinkedIn | linkedin | linkedin.com licdn.com
Yahoo | yahoo | yahoo.com yahoo.co.jp yahoo.co.uk yahoo.net
AOL | aol | aol.com aol.co.uk
Netflix | netflix | netflix.com netflix.net
Spotify | spotify | spotify.com spotifycdn.com
Disney+ | disneyplus | disneyplus.com disney-plus.net
Adobe | adobe | adobe.com adobe.io adobelogin.com adobesign.com
DocuSign | docusign | docusign.com docusign.net
Dropbox | dropbox | dropbox.com dropboxmail.com
WeTransfer | wetransfer | wetransfer.com we.tl
Norton | norton lifelock | norton.com lifelock.com nortonlifelock.com
McAfee | mcafee | mcafee.com
Steam | steamcommunity steampowered | steampowered.com steamcommunity.com
Roblox | roblox | roblox.com
Discord | discord | discord.com discord.gg discordapp.com discordapp.net
`;

const RETAILERS = `
Amazon | amazon | amazon.com amazon.co.uk amazon.ca amazon.com.au amazon.de amazon.fr amazon.it amazon.es amazon.in amazon.co.jp amazon.com.br amazon.com.mx amazon.dev a.co amzn.to amzn.eu primevideo.com media-amazon.com payments-amazon.com amazonpay.com
eBay | ebay | ebay.com ebay.co.uk ebay.ca ebay.com.au ebay.de ebay.fr ebay.it ebay.us
Walmart | walmart | walmart.com walmart.ca w-mt.co
Costco | costco | costco.com costco.ca costco.co.uk costco.com.au
Best Buy | bestbuy geeksquad | bestbuy.com bestbuy.ca geeksquad.com
The Home Depot | homedepot | homedepot.com homedepot.ca
Tesco | tesco | tesco.com tescobank.com tescomobile.com
Woolworths | woolworths | woolworths.com.au woolworths.co.nz
Coles | coles | coles.com.au
Booking.com | bookingcom | booking.com
Airbnb | airbnb | airbnb.com airbnb.co.uk airbnb.ca airbnb.com.au
Publishers Clearing House | publishersclearinghouse | pch.com
Rakuten | rakuten | rakuten.com rakuten.co.jp rakuten.ca
Allegro | allegro allegrolokalnie | allegro.pl allegrolokalnie.pl allegro.cz
Vinted | vinted | vinted.com vinted.co.uk vinted.fr
`;

const TELECOM_OPERATORS = `
AT&T | att | att.com att.net currently.com
Verizon | verizon | verizon.com verizonwireless.com verizon.net vzw.com
T-Mobile | tmobile | t-mobile.com tmobile.com t-mobilemoney.com t-mo.co
Xfinity | xfinity comcast | xfinity.com comcast.com comcast.net
Spectrum | spectrum | spectrum.com spectrum.net
Cox | cox | cox.com cox.net
BT | btinternet btmail btbroadband | bt.com btinternet.com
Virgin Media | virginmedia | virginmedia.com
Vodafone | vodafone | vodafone.co.uk vodafone.com vodafone.com.au vodafone.de
Rogers | rogers | rogers.com
Telus | telus | telus.com telus.net
Shaw | shaw | shaw.ca
Telstra | telstra bigpond | telstra.com.au telstra.com bigpond.com
Optus | optus | optus.com.au optusnet.com.au
`;

export const CONSUMER_BRANDS: readonly Brand[] = [
  ...parseBrandTable('technology', TECHNOLOGY_COMPANIES),
  ...parseBrandTable('retail', RETAILERS),
  ...parseBrandTable('telecom', TELECOM_OPERATORS),
];
