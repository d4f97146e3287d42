import { LinkifyIt } from 'linkify-it';

/** A stretch of a user's text. With a `url`, it is a link. */
export interface Span {
  text: string;
  url?: string;
}

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false });

/** A missing space, as in "cells.It", makes no link: one has to start like an address. */
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

/** Cuts a text at its http and https links. Joined again, the spans are the text. */
export function splitAtLinks(text: string): Span[] {
  const spans: Span[] = [];
  let done = 0;
  for (const { raw, schema, index, lastIndex } of linkify.match(text) ?? []) {
    if (!WEB_ADDRESS.test(raw)) continue;
    spans.push({ text: text.slice(done, index) });
    spans.push({ text: raw, url: schema ? raw : `https://${raw}` });
    done = lastIndex;
  }
  spans.push({ text: text.slice(done) });
  return spans.filter((span) => span.text !== '');
}
