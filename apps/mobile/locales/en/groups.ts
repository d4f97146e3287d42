export default {
  title: 'Groups',
};
