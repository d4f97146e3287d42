export default {
  send: 'Send',
  copied: 'Copied',
  tooLong_one: '{{count}} character too long',
  tooLong_other: '{{count}} characters too long',
  cannotOpen: 'No app on this device can open that',
  refused: 'Not sent: {{reason}}',
  discard: 'Discard',
  discardTitle: 'Discard this text?',
  discardMessage: 'It was not sent, and cannot be brought back.',
};
