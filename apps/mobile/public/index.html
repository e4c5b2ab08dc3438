<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f2f2f7" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#000000" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      body {
        overflow: hidden;
        background: #f2f2f7;
      }
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #000000;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Dogear needs JavaScript. Turn it on in your browser’s settings.</noscript>
    <div id="root"></div>
  </body>
</html>
