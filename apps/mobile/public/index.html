<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F7F7" />
    <meta name="color-scheme" content="only light" />
    <title>Shared Photo Booth</title>
    <link rel="icon" href="/icon.png" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* Pulling down refreshes a list, and must not reload the page. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The logo, until the app has started. */
      #root:empty {
        background: url("/icon.png") center / 80px no-repeat;
        clip-path: inset(calc(50% - 40px) round 20px);
      }
    </style>
  </head>
  <body>
    <noscript>Shared Photo Booth needs JavaScript.</noscript>
    <div id="root"></div>
    <script src="/oldBrowser.js" async></script>
  </body>
</html>
