<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Alcohol-free drinks that you can make from what is at home."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" />
    <title>Ferah</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/web-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Both APIs are absent outside a secure context.
      window.addEventListener('load', () => {
        navigator.serviceWorker?.register('/sw.js');
        navigator.storage?.persist();
      });
    </script>
  </head>
  <body>
    <noscript
      >Ferah needs JavaScript. <span lang="tr">Ferah için JavaScript gerekir.</span></noscript
    >
    <div id="root"></div>
  </body>
</html>
