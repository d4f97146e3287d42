export default {
  unknown: 'Something went wrong. Try again.',
};
