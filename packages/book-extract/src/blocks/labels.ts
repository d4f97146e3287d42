/** What the start or the end of a row's text says about it. */

export const BULLET = /^(?:[•◦▪▫■□●○‣⁃∙·▶►▸➢➤✓✔❒❏❑❖◆◇★・]|[-–—*∗] )/;

export const ENUMERATOR =
  /^(?:\(?(?:\d{1,3}|\p{L}|[ivx]{2,4}|[IVX]{2,4})\)|(?:\d{1,3}|[a-z]|[ivx]{2,4})\.(?= )|\[\d{1,3}\]|[①-⑳])/u;

export const SECTION_NUMBER = /^(?:\d{1,2}|[A-Z])(?:\.\d{1,2})+\.? \p{L}/u;

export const NOTE_SIGN = /^(?:\d{1,3}|[*∗†‡§¶])/;

export const CAPTION =
  /^(?:fig(?:ure|ura|uur|ur)?|tab(?:le|leau|la|ela|ella|elle|el)?|abb(?:ildung)?|bild|cuadro|quadro|gr[aá]fico|chart|diagram|exhibit|plate|listing|rys(?:unek)?|obr(?:ázek)?|şekil|рис(?:унок)?|табл(?:ица|иця)?|図|图|圖|表|그림|표|(?:ال)?شكل|(?:ال)?جدول)\.? ?[A-Z]?\.?\p{Nd}+(?:[.\-–]\p{Nd}+)*[a-z]?/iu;

/** How a line of a table of contents ends. */
export const LEADER = /(?:[.·…] ?){4}(?:\p{Nd}+|[ivxlc]+)$/u;
export const LAST_NUMBER = / (?:\d{1,4}|[ivx]{1,5})$/;

export const PAGE_NUMBER = /^[-–—[( ]*(?:\p{Nd}{1,5}|[ivxlc]{1,7}|[IVX]{1,5})[-–—\]) ]*$/u;

export const FORMULA_NUMBER = /\([A-Z]?\.?\d+(?:[.-]\d+)*[a-z]?\)$/;

export const OPERATOR = /[=<>≤≥≈≠∈⊂⊆→⇒⇔∑∏∫√±×]/;

export const SENTENCE_END = /[.!?:;。！？：؟।]["'”’»)\]」]?\d{0,3}$/;

export const BROKEN_WORD = /\p{L}[-\u2010]$/u;

export const LOWER_CASE_START = /^\p{Ll}/u;
