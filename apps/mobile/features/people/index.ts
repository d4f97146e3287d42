export type { Person } from './people';
export { PersonHint } from './PersonHint';
export { partnerOf, selectCorrespondents, usePartner, usePersonIn } from './selectors';
