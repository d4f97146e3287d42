export default {
  title: 'Help',
  troubleshooting: 'Troubleshooting',
  contact: {
    title: 'Contact support',
    intro:
      'Your message goes to the people who run your school’s server. They answer by e-mail. Never include your password.',
    email: 'E-mail for the answer',
    body: 'What went wrong?',
    send: 'Send',
    sent: 'Your message was sent',
  },
  articles: {
    signIn: {
      title: 'I can’t sign in',
      body: 'Check the e-mail address, and use the eye button to see the password as you type it.\nIf you have forgotten your password, write to support below. Your school can set a new one for you.\nAfter many wrong tries, sign-in pauses for a few minutes.\nAccounts belong to one school’s server, so check the server address at the foot of the sign-in screen.',
    },
    connection: {
      title: 'The app says “No connection”',
      body: 'Turn off airplane mode, and check Wi-Fi or mobile data. Some Wi-Fi networks need you to log in from a browser first.\nSome schools’ servers can be reached only from the school’s own network. On an iPhone or iPad, also allow Local Network for Textbook in the system settings.\nDownloaded books, search, notes, your schedule and what you have already received keep working offline.',
    },
    joinCode: {
      title: 'My group code is not found',
      body: 'A code has six letters and digits, and never O, I, zero or one: what looks like them may be a Q, a D, an L or a J. Capitals and spaces don’t matter.\nYour teacher may have changed the code, so ask for the current one.\nIf you were removed from the group, the code works again only after your teacher lets you back.',
    },
    download: {
      title: 'A book won’t download',
      body: 'Tap Retry on the book in your Library, and keep the app open until the ring is full. A paused download keeps what it has, and continues by itself. If the Wi-Fi has a sign-in page, open that first.\n“Not enough space” means that this device is full. Free some space, or use Remove downloads in Settings. Your notes and highlights stay.\nA book marked “No longer shared” stays readable, but can’t be downloaded again once you remove it.',
    },
    search: {
      title: 'Search misses a word in a book',
      body: 'Type at least two characters. Capitals and accents don’t matter. If “Whole words” is on, turn it off.\nScanned pages are read by the server after the upload, which can take a while. Connect once to fetch their text. Blurred print and handwriting may still be missed.\n“Search unavailable for this document” means that no text was found in it. You can still read it, and add notes and bookmarks.',
    },
    sync: {
      title: 'My notes are missing on another device',
      body: 'Notes, highlights, subjects and your schedule are saved on the device first. Open the app with a connection on the device where you made them, and then on the other.\nBoth must be signed in to the same account.\nIf you changed the same thing on both, the later change is kept.',
    },
    notSent: {
      title: 'A comment or message is not sent',
      body: '“Sending…” means that it is saved on this device and waiting for a connection. It is still there after a restart.\nAfter three failed attempts it shows “Not sent – tap to retry”. Unless you discard it, it goes out by itself when the server is back, and never twice.\nIf comments are closed or your teacher has muted you, the app says so and keeps your text.',
    },
    notifications: {
      title: 'Notifications are late or missing',
      body: 'Only private messages notify you. Posts and comments never do.\nCheck that notifications are on in Settings, and allowed in your device’s own settings.\nThey arrive at once while the app is running. A few seconds after you leave it, your phone suspends it, and a notification can then be 15 minutes late or much more. After you force-quit the app, none arrives until you open it.\nIn a browser, the app’s tab must stay open.',
    },
    upload: {
      title: 'My upload is refused',
      body: 'Teachers can upload PDFs of up to 200 MB. Save other documents as PDF first, and split or compress larger ones.\nA PDF that asks for a password can’t be shared. Upload a copy without one.\nUploading needs a connection, and the app open until it ends.',
    },
    export: {
      title: 'I can’t find my exported grades',
      body: 'On a phone, the file goes to the share sheet. Choose where to save or send it, since the app keeps no copy.\nIn a browser, spreadsheets and documents go to your downloads. For a PDF, choose “Save as PDF” in the print dialog.\nA missing score is left blank and doesn’t count toward the average. A zero does count.',
    },
  },
};
