import type en from '../en/auth';

export default {
  title: 'Iniciar sesión',
} satisfies typeof en;
