export default {
  tagline: 'Your books and your classes, with or without a connection.',
  signIn: 'Sign in',
  signUp: 'Sign up',
  createAccount: 'Create an account',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{limit}} characters',
  displayName: 'Name',
  displayNameHint: {
    student: 'As your teachers and classmates will see it',
    teacher: 'As your students will see it, also on their reports',
  },
  role: 'I am a',
  student: 'Student',
  teacher: 'Teacher',
  teacherCode: 'Teacher code',
  expired: 'You were signed out. Sign in again: your books and unsent changes are still here.',
  deleted: 'Your account was deleted, so its books and notes have been erased from this device.',
  teacherCodeHint: 'A colleague can find it in Settings',
  stay: {
    label: 'Stay signed in on this device',
    detail: 'Leave this off on a shared computer',
    question: 'Stay signed in on this device?',
    offer:
      'Closing the browser signs you out, and signing in again needs a connection. Stay signed in to read your books offline, unless others use this computer.',
    accept: 'Stay signed in',
    decline: 'Not now',
  },
  forgot: {
    title: 'Forgot password?',
    message:
      'Your school sets a new password for you. Ask your teacher, or write to support with your account’s e-mail address. Your books, notes and marks are kept.',
  },
  plainHttp: {
    title: 'This address is not encrypted',
    message:
      'Others on this network could read a password that is sent to {{address}}. Go on only if your school gave you this address, and you are on its network.',
    confirm: 'Use this address',
  },
  server: {
    title: 'Server address',
    current: 'Server: {{address}}',
    unset: 'Set your school’s server',
    message: 'Your school runs its own server, and gives you its address.',
    address: 'Address',
    invalid: 'Enter an address, like textbook.school.org',
    insecure: 'Outside a local network the address must start with https://',
    unreachable: 'No Textbook server answers at this address',
  },
};
