import type en from '../en/auth';

export default {
  tagline: 'Tus libros y tus clases, con o sin conexión.',
  signIn: 'Iniciar sesión',
  signUp: 'Registrarse',
  createAccount: 'Crear una cuenta',
  email: 'Correo electrónico',
  password: 'Contraseña',
  passwordHint: 'Al menos {{limit}} caracteres',
  displayName: 'Nombre',
  displayNameHint: 'Tal como lo verán tus docentes y compañeros',
  role: 'Soy',
  student: 'Estudiante',
  teacher: 'Docente',
  teacherCode: 'Código de docente',
  expired: 'Tu sesión ha terminado. Vuelve a entrar: tus libros y cambios sin enviar siguen aquí.',
  server: {
    title: 'Dirección del servidor',
    current: 'Servidor: {{address}}',
    unset: 'Indica el servidor de tu centro',
    message: 'Tu centro tiene su propio servidor y te facilita la dirección.',
    address: 'Dirección',
    invalid: 'Escribe una dirección, como textbook.centro.org',
    insecure: 'Fuera de una red local, la dirección debe empezar por https://',
    unreachable: 'Ningún servidor de Textbook responde en esta dirección',
  },
} satisfies typeof en;
