<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Domain Manager</title>
    <link rel="preload" href="/fonts/inter-latin.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url('/fonts/inter-latin.woff2') format('woff2');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#ffffff, #15181e);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        font:
          13px/24px Inter,
          system-ui,
          sans-serif;
        text-align: center;
      }
      #splash b {
        display: block;
        font-size: 15px;
        font-weight: 600;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#2650d4, #8ca8ff);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Domain Manager needs JavaScript.</noscript>
    <div id="root">
      <p id="splash" role="status"><b>Domain Manager</b>Loading…</p>
    </div>
  </body>
</html>
