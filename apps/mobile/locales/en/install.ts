export default {
  title: 'Install Textbook',
  why: 'It opens from its own icon, also offline, and your books stay on this device.',
  install: 'Install',
  dismiss: 'Hide this hint',
  share: {
    why: 'Do this before you download books. The browser shows no notifications, and may erase books after seven days unused.',
    open: 'Tap Share. It may be in the browser’s menu',
    add: 'Choose “Add to Home Screen”',
    signIn: 'Open Textbook there and sign in',
  },
  menu: {
    open: 'Open the browser’s menu',
    add: 'Choose “Install” or “Add app to Home screen”',
  },
};
