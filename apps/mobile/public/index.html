<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch.png" />
    <title>%WEB_TITLE%</title>
    <script src="/app/browser-check.js" defer></script>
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
      /*
       * The navigator takes covered screens out of the layout. A list on one would measure its rows
       * as 0 high and mount them all to fill itself. So they keep their size, as they do on phones.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* As on phones, text that may shrink does so below its longest word, such as an address. */
      :where(.flex-1, .shrink) {
        min-width: 0;
      }
      /* See GrowingBox.web.tsx. The space keeps an empty last line. */
      [data-grows-with]::before {
        content: attr(data-grows-with) ' ';
        white-space: pre-wrap;
        overflow-wrap: break-word;
        visibility: hidden;
      }
      [data-grows-with] > textarea {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
      }
      /* Otherwise iOS takes a long press to select a button's words. */
      :where([role='button']) {
        -webkit-user-select: none;
        user-select: none;
        -webkit-touch-callout: none;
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
