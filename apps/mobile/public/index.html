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
    <!-- Dark Reader would recolour the QR code, and the frame that the host captures for everyone. -->
    <meta name="darkreader-lock" />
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
      /* The system then replaces every colour, and with them whatever a colour alone said. */
      @media (forced-colors: active) {
        [role="img"] {
          forced-color-adjust: none;
        }
        [role="radio"][aria-checked="true"]::after {
          content: "";
          position: absolute;
          inset: 0;
          border: 3px solid Highlight;
          border-radius: inherit;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Shared Photo Booth needs JavaScript.</noscript>
    <div id="root"></div>
    <script src="/oldBrowser.js" async></script>
  </body>
</html>
