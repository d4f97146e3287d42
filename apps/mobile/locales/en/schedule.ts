export default {
  title: 'Schedule',
};
