export type RefusalReason = 'not-pdf' | 'damaged' | 'password' | 'too-many-pages' | 'portfolio';

const MESSAGES: Record<RefusalReason, string> = {
  'not-pdf': 'The file is not a PDF',
  damaged: 'The PDF is damaged',
  password: 'The PDF needs a password',
  'too-many-pages': 'The PDF has too many pages',
  portfolio: 'The PDF is a portfolio of other files',
};

/** The file's own fault: trying again cannot help. One that hangs or exhausts memory is damaged. */
export class PdfRefusal extends Error {
  override readonly name = 'PdfRefusal';
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
    this.reason = reason;
  }
}
