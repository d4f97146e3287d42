export default {
  title: 'Reader',
};
