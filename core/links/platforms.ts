import {parseWordSet} from './wordSet';

/** Services that give anyone a subdomain. They supplement the Public Suffix List. */
export const TENANT_SUFFIXES = parseWordSet(`
  000webhostapp.com 16mb.com 25u.com 3dcartstores.com 42web.io 4everland.app appdomain.cloud
  atwebpages.com bget.ru bigcartel.com blog.ir blogfa.com boxmode.io brizy.site business.site
  byethost.com byethost7.com cabanova.com canva.site cloudaccess.host cloudclusters.net
  codeanyapp.com company.site contaboserver.net cprapid.com crabdance.com crd.co creatorlink.net
  ct.ws daftpage.com ddnss.eu dns04.com dnset.com dumb1.com dweb.link easy.co easywp.com epizy.com
  esy.es ezua.com filesusr.com flazio.com free.nf freewebhostmost.com glitch.me godaddysites.com
  great-site.net hostingersite.com hpage.com hubspotpagebuilder.com ic0.app im.page
  infinityfreeapp.com ipfs.dweb.link ipfs.infura-ipfs.io ipfs.w3s.link itemdb.com itsaol.com
  jetos.com jimdo.com jimdofree.com jimdosite.com joomla.com jungleheart.com kesug.com
  kinsta.cloud liveblog365.com longmusic.com lovestoblog.com mintlify.app misecure.com
  mobirisesite.com moonfruit.com mooo.com moy.su mrbasic.com mrbonus.com my-free.website
  my.canva.site mybigcommerce.com mybluehost.me myddns.com myddns.me mydomain.zone myfreesites.net
  myftpupload.com mypixieset.com myportfolio.com mystrikingly.com mytemp.website neocities.org
  netsons.org nip.io nxcli.io nxcli.net ocry.com odns.fr odoo.com on-fleek.app onedumb.com
  otzo.com ourhobby.com page.link pantheonsite.io powerappsportals.com preview-domain.com
  publicvm.com qpoe.com regruhosting.ru rf.gd run.place selcdn.ru serv00.net serveuser.com
  sg-host.com site.pro site123.me sitey.me square.site squarespace.com sslip.io stackstaging.com
  start.page strikingly.com studio.site substack.com surge.sh swtest.ru teachable.com teemill.com
  temp-site.link temp.domains temporary.link tiiny.site tilda.ws tmweb.ru tripod.com tumblr.com
  tw1.ru ucoz.net ucoz.ru ukit.me unaux.com usrfiles.com vizvaz.com w3spaces.com wcomhost.com
  webador.com webcindario.com webnode.com webnode.page websitetestlink.com webwave.dev weebly.com
  weeblysite.com wikaba.com wordpress.com work.gd wpengine.com wuaze.com x10.mx x24hr.com xsph.ru
  ydns.eu yolasite.com youdontcare.com yourtrap.com zapier.app zyrosite.com zzux.com
`);

/** Services whose links redirect to a destination that the URL does not show. */
export const SHORTENER_HOSTS = parseWordSet(`
  adf.ly bit.do bit.ly bitly.com bitly.cx bitly.ws bl.ink buff.ly clck.ru cli.re clk.im cutt.ly
  cutt.us did.li dub.sh encr.pw gg.gg goo.gl goo.su han.gl ik.my is.gd j.mp l.ead.me l1nq.com
  lihi.cc lihi1.com linkr.it ln.run lnk.ink lnkd.in me-qr.com n9.cl ouo.io ow.ly q-r.to qr.ae
  qr.codes qr.me-qr.com qr1.be qrco.de qrs.ly rb.gy rebrand.ly reurl.cc s.id s.yam.com
  scanned.page short.gy shorten.is shorter.me shorturl.at snip.ly soo.gd surl.li surl.lu t.co t.ly
  t2m.io tiny.cc tiny.one tinyurl.com tr.ee trib.al u.to urlr.me urlz.fr v.gd v.ht vk.cc x.gd
`);

/** Hosts on which anyone can publish a page, form or file under a path. */
export const USER_CONTENT_HOSTS = parseWordSet(`
  1drv.ms about.me acrobat.adobe.com airtable.com api.whatsapp.com app.box.com archive.org
  beacons.ai bio.link bio.site bitbucket.org buy.stripe.com campsite.bio canva.com cash.me
  cdn.discordapp.com cdn.jsdelivr.net cf-ipfs.com chat.whatsapp.com cloudflare-ipfs.com
  customervoice.microsoft.com discord.gg dl.dropboxusercontent.com docs.google.com docsend.com
  drive.google.com dropbox.com express.adobe.com firebasestorage.googleapis.com flow.page
  flowcode.com form.jotform.com forms.cloud.microsoft forms.gle forms.microsoft.com forms.office.com
  gamma.app gateway.ipfs.io gateway.pinata.cloud github.com gitlab.com graph.org groups.google.com
  heylink.me indd.adobe.com invoice.stripe.com ipfs.io jotform.com linkin.bio linktr.ee lnk.bio
  lookerstudio.google.com media.discordapp.net mediafire.com medium.com mega.nz monzo.me msha.ke
  new.express.adobe.com notion.so onedrive.live.com pastebin.com paypal.me raw.githubusercontent.com
  revolut.me s3.amazonaws.com script.google.com share.hsforms.com sites.google.com solo.to
  storage.cloud.google.com storage.googleapis.com surveymonkey.com sway.cloud.microsoft
  sway.office.com t.me tally.so taplink.cc telegra.ph telegram.me unpkg.com wa.me we.tl
  web.archive.org wetransfer.com
`);

/** Well-known domains whose subdomains serve customers' files and forms beside the service. */
export const USER_CONTENT_DOMAINS = parseWordSet(`
  aliyuncs.com b-cdn.net backblazeb2.com caspio.com crazydomains.com formstack.com gorgias.help
  googleusercontent.com inmotionhosting.com oraclecloud.com screenconnect.com secureserver.net
  sharepoint.com sibforms.com storage.googleapis.com typeform.com wix.com
`);

/** Domains of mailing and app-link services, which count a click and then redirect. */
export const CLICK_TRACKER_DOMAINS = parseWordSet(`
  acemlna.com adj.st app.link attn.tv awstrack.me braze.com cmail19.com cmail20.com
  convertkit-mail.com convertkit-mail2.com createsend1.com customeriomail.com doubleclick.net
  exacttarget.com exct.net govdelivery.com hubspotlinks.com klclick.com klclick1.com klclick3.com
  list-manage.com lnks.gd mailchi.mp mailgun.org mandrillapp.com mjt.lu mlsend.com onelink.me
  pstmrk.it rs6.net sendgrid.net sendibm1.com sendibt2.com sendibt3.com smart.link sparkpostmail.com
`);

/** Private suffixes whose tenants are contracted enterprises or the operator's own services. */
export const INFRASTRUCTURE_SUFFIXES = parseWordSet(`
  akadns.net akamai.net akamaiedge.net akamaihd.net akamaized.net awsglobalaccelerator.com
  cdn.cloudflare.net edgekey.net edgesuite.net googleapis.com map.fastly.net rsc.cdn77.org
  servicebus.windows.net trafficmanager.net
`);
