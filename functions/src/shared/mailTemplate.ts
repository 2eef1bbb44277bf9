import escapeHtml from 'escape-html';
import {z} from 'zod';

const TAGLINE = 'Scam protection for you and your family';
const FOOTER = 'Porchlight never phones you, and never asks for a code, a password or money.';

/** Every field is plain text; `renderMail` escapes it. */
export const mailContentSchema = z.object({
  subject: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** Shown large, under the heading. */
  code: z.string().optional(),
  /** Shown in a highlighted box, after the paragraphs. */
  warning: z.string().optional(),
});
export type MailContent = z.infer<typeof mailContentSchema>;

export interface RenderedMail {
  subject: string;
  text: string;
  html: string;
}

function renderBlock(text: string | undefined, style: string): string {
  return text ? `<p style="margin:0 0 16px;${style}">${escapeHtml(text)}</p>` : '';
}

// Mail clients drop style sheets and block remote images, so styles are inline and the mark is text.
function renderHtml({subject, heading, paragraphs, code, warning}: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F8FAFD;color:#202124;font:18px/26px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<div style="max-width:520px;margin:0 auto;background:#FFFFFF;border:1px solid #DFE3EA;border-radius:16px;overflow:hidden">
<div style="padding:20px 24px;background:#1765CC;color:#FFFFFF">
<div style="font-size:24px;font-weight:800">Porchlight</div>
<div style="font-size:15px">${TAGLINE}</div>
</div>
<div style="padding:24px 24px 8px">
<h1 style="margin:0 0 16px;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>
${renderBlock(code, 'padding:16px;border-radius:12px;background:#E8F0FE;font-size:36px;line-height:44px;font-weight:800;letter-spacing:6px;text-align:center')}
${paragraphs.map(paragraph => renderBlock(paragraph, '')).join('\n')}
${renderBlock(warning, 'padding:16px;border-radius:12px;background:#FEF3D6;color:#8A5300;font-weight:700')}
${renderBlock(FOOTER, 'font-size:15px;line-height:21px;color:#5F6368')}
</div>
</div>
</body>
</html>`;
}

/** Returns `content` in Porchlight's one mail design, as text and as HTML. */
export function renderMail(content: MailContent): RenderedMail {
  const {subject, heading, code, paragraphs, warning} = content;
  const blocks = [heading, code, ...paragraphs, warning, FOOTER, `Porchlight: ${TAGLINE}`];
  return {subject, text: blocks.filter(Boolean).join('\n\n'), html: renderHtml(content)};
}
