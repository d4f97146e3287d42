export default {
  title: 'Settings',
  editName: 'Edit name',
  appearance: 'Appearance',
  theme: {
    label: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    label: 'Language',
    system: 'Device',
  },
  account: 'Account',
  teacherCode: {
    detail: 'To invite a colleague',
    message:
      'With this code anyone can sign up as a teacher at your school. Keep it from students.',
    copy: 'Copy',
    copied: 'Teacher code copied',
  },
  password: {
    title: 'Change password',
    message: 'Your other devices will be signed out.',
    current: 'Current password',
    new: 'New password',
    saved: 'Password changed',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message:
      'Your books and unsent changes stay on this device for when you sign in again. No other account can see them.',
  },
  deletion: {
    title: 'Delete account',
    message:
      'This erases your sign-in, e-mail address, notes, highlights and schedule, and cannot be undone. Your comments and messages stay, without your name. Your marks stay in your teacher’s register.',
    teacherMessage:
      'This erases your sign-in, notes and schedule, your groups with their walls and every mark in their registers, and all the books that you uploaded. It cannot be undone.',
    exportFirst: 'Export the grades first',
    exportHint:
      'Your groups must have no members. Export before you remove them, as an export lists only members.',
    confirm: 'Delete forever',
    done: 'Your account was deleted',
  },
  version: 'Textbook {{version}} · {{server}}',
};
