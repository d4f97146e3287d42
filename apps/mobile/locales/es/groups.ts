import type en from '../en/groups';

export default {
  title: 'Grupos',
} satisfies typeof en;
