export { AfterFirstFetch, Unfetched } from './AfterFirstFetch';
export { attempt, describeError, toastError } from './describeError';
export { ErrorBoundary } from './ErrorBoundary';
export { Failure, ScreenFailure } from './failures';
export { submitTo } from './submitTo';
