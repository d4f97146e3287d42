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
  displayNameHint: {
    student: 'Tal como lo verán tus docentes y compañeros',
    teacher: 'Tal como lo verán tus estudiantes, también en sus informes',
  },
  role: 'Soy',
  student: 'Estudiante',
  teacher: 'Docente',
  teacherCode: 'Código de docente',
  expired: 'Tu sesión ha terminado. Vuelve a entrar: tus libros y cambios sin enviar siguen aquí.',
  deleted: 'Tu cuenta se ha eliminado, y sus libros y notas se han borrado de este dispositivo.',
  teacherCodeHint: 'Otro docente puede verlo en Ajustes',
  stay: {
    label: 'Mantener la sesión en este dispositivo',
    detail: 'No lo actives en un ordenador compartido',
    question: '¿Mantener la sesión en este dispositivo?',
    offer:
      'Al cerrar el navegador se cierra tu sesión, y para volver a entrar hace falta conexión. Mantén la sesión para leer tus libros sin conexión, salvo que otros usen este ordenador.',
    accept: 'Mantener la sesión',
    decline: 'Ahora no',
  },
  forgot: {
    title: '¿Olvidaste la contraseña?',
    message:
      'Tu centro te dará una contraseña nueva. Pídesela a tu docente o escribe a soporte con el correo de tu cuenta. Tus libros, notas y calificaciones se conservan.',
  },
  plainHttp: {
    title: 'Esta dirección no está cifrada',
    message:
      'Otras personas de esta red podrían leer una contraseña enviada a {{address}}. Continúa solo si tu centro te dio esta dirección y estás en su red.',
    confirm: 'Usar esta dirección',
  },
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
