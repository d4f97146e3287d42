// Runs before the app, which an old browser may not even parse. So it is ES5, and holds its own words.
(function () {
  // Each came with the oldest version that we support of one browser, and needs no HTTPS.
  var safari = 'OffscreenCanvas' in window;
  var chrome = 'MathMLElement' in window;
  var firefox = 'translate' in document.documentElement;
  if (safari && chrome && firefox) return;

  function notice(language, title, advice) {
    return '<section lang="' + language + '"><h1>' + title + '</h1><p>' + advice + '</p></section>';
  }

  var english = notice(
    'en',
    'This browser is too old for Textbook',
    'Update it, or use another. Textbook works on iOS 16.4, Chrome 109, Firefox 111 and later. ' +
      'On an iPhone or iPad, update iOS in Settings.'
  );
  var spanish = notice(
    'es',
    'Este navegador es demasiado antiguo para Textbook',
    'Actualízalo o usa otro. Textbook funciona a partir de iOS 16.4, Chrome 109 y Firefox 111. ' +
      'En un iPhone o iPad, actualiza iOS en Ajustes.'
  );
  // Neither the app's script nor its styles are wanted now.
  document.head.innerHTML =
    '<meta name="viewport" content="width=device-width, initial-scale=1"><title>Textbook</title>' +
    '<style>main{max-width:30em;margin:3em auto;padding:0 1em;font:17px/1.5 sans-serif}' +
    'h1{margin:1.5em 0 0;font-size:1.3em;line-height:1.3}</style>';
  document.body.innerHTML =
    '<main>' + (/^es/.test(navigator.language) ? spanish + english : english + spanish) + '</main>';
  if (window.stop) window.stop();
})();
