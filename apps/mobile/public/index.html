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
      body {
        height: 100%;
      }
      /* As on a phone, a larger font setting enlarges text and not spacing. */
      html {
        font-size: 16px;
      }
      body {
        font-size: medium;
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 440px;
        margin: 0 auto;
        overflow: clip;
        box-shadow: 0 0 0 1px var(--line);
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid var(--accent-ink);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
