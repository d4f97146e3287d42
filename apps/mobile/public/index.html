<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        /* Unlike hidden, this stops focus from scrolling to a sheet or toast that is off screen. */
        overflow: clip;
      }
      textarea {
        field-sizing: content;
      }
      body :focus-visible {
        outline: 2px solid rgb(var(--accent-ink));
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
