export default {
  title: 'Grades',
};
