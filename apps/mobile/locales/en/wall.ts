export default {
  title: 'Class wall',
};
