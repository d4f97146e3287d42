export { AfterFirstFetch, Unfetched } from './AfterFirstFetch';
export { attempt, describeError, toastError } from './describeError';
export { ErrorBoundary } from './ErrorBoundary';
export { Failure, ScreenFailure } from './failures';
export { hasFormDraft, useCreationId, useFormDraft } from './useFormDraft';
export { useRequest, type Attempt, type RequestOptions } from './useRequest';
export { useSubmit } from './useSubmit';
