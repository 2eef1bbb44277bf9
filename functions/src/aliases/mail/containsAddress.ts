import PostalMime from 'postal-mime';

const ENCODED_AT_SIGN = /%40|&#0*64;?|&#x0*40;?|&commat;/gi;
const HTML_TAG = /<[^<>]*>/g;

/** Searches the raw bytes, the decoded header and text, and every attachment that is not compressed. */
export async function containsAddress(messageBytes: Buffer, address: string): Promise<boolean> {
  const {subject = '', text = '', html = '', attachments} = await PostalMime.parse(messageBytes);
  const texts = [
    messageBytes.toString('latin1'),
    subject,
    text,
    html,
    html.replace(HTML_TAG, ''),
    ...attachments.flatMap(({filename, content}) => [
      filename ?? '',
      // Removing the zero bytes exposes ASCII in UTF-16 of either byte order.
      Buffer.from(content as ArrayBuffer)
        .toString('latin1')
        .replaceAll('\0', ''),
    ]),
  ];
  return texts.some(item => item.replace(ENCODED_AT_SIGN, '@').toLowerCase().includes(address));
}
