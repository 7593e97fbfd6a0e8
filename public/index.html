<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#D9EEE4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#123027" media="(prefers-color-scheme: dark)" />
    <title>Sun Shade</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: linear-gradient(#d9eee4 72px, #f2f6f1 332px);
        color: #12261d;
        --card: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: linear-gradient(#123027 72px, #0c1813 332px);
          color: #eef7f1;
          --card: #182921;
        }
      }
      #root {
        display: flex;
      }
      /* The outline of Home, until the app has come. It has no sentence, as the rider's language is not known yet. */
      #shell {
        flex: 1;
        max-width: 600px;
        margin: 0 auto;
        padding: 12px 20px;
        font:
          700 22px/30px system-ui,
          sans-serif;
      }
      #shell::after {
        content: "";
        display: block;
        height: 200px;
        margin-top: 63px;
        border-radius: 16px;
        background: var(--card);
        box-shadow: 0 244px var(--card);
        animation: breathe 1s infinite alternate;
      }
      @keyframes breathe {
        to {
          opacity: 0.55;
        }
      }
      @media (prefers-reduced-motion) {
        #shell::after {
          animation: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Sun Shade needs JavaScript.</noscript>
    <div id="root"><div id="shell" role="progressbar" aria-label="Sun Shade">&nbsp;Sun Shade</div></div>
  </body>
</html>
