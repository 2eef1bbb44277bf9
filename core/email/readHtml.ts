import {Parser} from 'htmlparser2';

export const MAX_HTML_LENGTH = 2 * 1024 * 1024;
/** The parser's cost per tag grows with the depth of open elements. */
export const MAX_ELEMENT_DEPTH = 1000;
const MAX_ANCHOR_TEXT_LENGTH = 300;

const INVISIBLE_ELEMENTS = new Set(['script', 'style', 'title', 'template']);
const BLOCK_ELEMENT = /^(?:p|div|td|th|li|h[1-6]|table|blockquote|center)$/;
// A zero font size is excluded: layout wrappers set it and their children reset it.
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;

export interface Anchor {
  url: string;
  text: string;
}

export interface HtmlContent {
  /** The visible text, with a blank line between blocks. */
  text: string;
  anchors: Anchor[];
  hasPasswordField: boolean;
  isTruncated: boolean;
}

/** Extracts what a reader of `html` sees and can click. */
export function readHtml(html: string): HtmlContent {
  const content: HtmlContent = {
    text: '',
    anchors: [],
    hasPasswordField: false,
    isTruncated: html.length > MAX_HTML_LENGTH,
  };
  let depth = 0;
  let hiddenDepth: number | null = null;
  let openAnchor: Anchor | null = null;

  const parser = new Parser({
    onopentag(name, attributes) {
      depth++;
      if (depth > MAX_ELEMENT_DEPTH) {
        content.isTruncated = true;
        parser.pause();
      }
      if (INVISIBLE_ELEMENTS.has(name) || HIDDEN_STYLE.test(attributes.style ?? '')) {
        hiddenDepth ??= depth;
      }
      if ((name === 'a' || name === 'area') && attributes.href) {
        openAnchor = {url: attributes.href.trim(), text: ''};
        content.anchors.push(openAnchor);
      } else if (name === 'form' && attributes.action) {
        content.anchors.push({url: attributes.action.trim(), text: ''});
      } else if (name === 'input' && attributes.type?.toLowerCase() === 'password') {
        content.hasPasswordField = true;
      } else if (name === 'br') {
        content.text += ' ';
      } else if (BLOCK_ELEMENT.test(name)) {
        content.text += '\n\n';
      }
    },
    ontext(text) {
      if (hiddenDepth !== null) {
        return;
      }
      const collapsedText = text.replace(/\s+/g, ' ');
      content.text += collapsedText;
      if (openAnchor && openAnchor.text.length < MAX_ANCHOR_TEXT_LENGTH) {
        openAnchor.text += collapsedText.slice(0, MAX_ANCHOR_TEXT_LENGTH);
      }
    },
    onclosetag(name) {
      if (hiddenDepth === depth) {
        hiddenDepth = null;
      }
      depth--;
      if (name === 'a' || name === 'area') {
        openAnchor = null;
      } else if (BLOCK_ELEMENT.test(name)) {
        content.text += '\n\n';
      }
    },
  });
  parser.end(html.slice(0, MAX_HTML_LENGTH));
  return {...content, text: content.text.replace(/\n\s+/g, '\n\n').trim()};
}
