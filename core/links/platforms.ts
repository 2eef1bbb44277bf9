/** Splits a whitespace-separated table into a set. */
export function parseWordSet(table: string): ReadonlySet<string> {
  return new Set(table.trim().split(/\s+/));
}

/** Services that give anyone a subdomain. They supplement the Public Suffix List. */
export const TENANT_SUFFIXES = parseWordSet(`
  000webhostapp.com 16mb.com 42web.io 4everland.app atwebpages.com bigcartel.com blog.ir
  blogfa.com boxmode.io brizy.site business.site byethost.com canva.site cloudaccess.host
  codeanyapp.com company.site cprapid.com crd.co daftpage.com dweb.link epizy.com free.nf
  freewebhostmost.com glitch.me godaddysites.com great-site.net hostingersite.com hpage.com
  im.page infinityfreeapp.com ipfs.dweb.link ipfs.w3s.link jimdo.com jimdofree.com jimdosite.com
  kesug.com liveblog365.com lovestoblog.com mobirisesite.com my.canva.site mybluehost.me
  myfreesites.net mystrikingly.com mytemp.website myportfolio.com odoo.com on-fleek.app
  pantheonsite.io rf.gd site123.me serv00.net sitey.me square.site squarespace.com
  start.page strikingly.com studio.site substack.com surge.sh swtest.ru teachable.com
  teemill.com tiiny.site tilda.ws tumblr.com tw1.ru ucoz.net ucoz.ru ukit.me w3spaces.com
  wcomhost.com webcindario.com webnode.com webnode.page webwave.dev weebly.com weeblysite.com
  wordpress.com wpengine.com wuaze.com xsph.ru yolasite.com zapier.app zyrosite.com
`);

/** Services whose links redirect to a destination that the URL does not show. */
export const SHORTENER_HOSTS = parseWordSet(`
  adf.ly bit.do bit.ly bitly.com bl.ink buff.ly clck.ru cli.re cutt.ly cutt.us did.li dub.sh
  encr.pw goo.gl goo.su han.gl ik.my is.gd j.mp l.ead.me l1nq.com lihi.cc lihi1.com linkr.it ln.run
  lnk.ink lnkd.in me-qr.com n9.cl ouo.io ow.ly q-r.to qr.ae qr.codes qr.me-qr.com qr1.be qrco.de
  qrs.ly rb.gy rebrand.ly reurl.cc s.id s.yam.com scanned.page short.gy shorten.is shorturl.at
  shorter.me snip.ly soo.gd surl.li surl.lu t.co t.ly t2m.io tiny.cc tiny.one tinyurl.com tr.ee
  trib.al u.to urlr.me urlz.fr v.gd v.ht vk.cc x.gd
`);

/** Hosts on which anyone can publish a page, form or file under a path. */
export const USER_CONTENT_HOSTS = parseWordSet(`
  1drv.ms about.me acrobat.adobe.com airtable.com api.whatsapp.com app.box.com archive.org
  beacons.ai bio.link bio.site bitbucket.org campsite.bio canva.com cdn.discordapp.com
  cdn.jsdelivr.net cf-ipfs.com chat.whatsapp.com cloudflare-ipfs.com discord.gg
  dl.dropboxusercontent.com docs.google.com docsend.com drive.google.com dropbox.com
  express.adobe.com firebasestorage.googleapis.com flow.page flowcode.com form.jotform.com
  forms.gle forms.microsoft.com forms.office.com gamma.app gateway.ipfs.io gateway.pinata.cloud
  github.com gitlab.com heylink.me indd.adobe.com ipfs.io jotform.com linkin.bio linktr.ee lnk.bio
  lookerstudio.google.com mediafire.com medium.com mega.nz msha.ke new.express.adobe.com
  notion.so onedrive.live.com pastebin.com raw.githubusercontent.com s3.amazonaws.com
  script.google.com share.hsforms.com sites.google.com solo.to storage.cloud.google.com
  storage.googleapis.com surveymonkey.com sway.cloud.microsoft sway.office.com t.me tally.so
  taplink.cc telegra.ph unpkg.com wa.me we.tl web.archive.org wetransfer.com
`);
