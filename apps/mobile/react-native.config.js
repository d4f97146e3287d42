const firebase = require('./firebase');

const unlinked = { platforms: { android: null, ios: null } };

// Linked without a project's files, Firebase would stop the app as it starts.
module.exports = {
  dependencies: firebase.enabled
    ? {}
    : Object.fromEntries(firebase.packages.map((name) => [name, unlinked])),
};
