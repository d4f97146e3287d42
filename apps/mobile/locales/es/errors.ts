import type en from '../en/errors';

export default {
  unknown: 'Algo ha fallado. Inténtalo de nuevo.',
} satisfies typeof en;
