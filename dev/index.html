<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Lapcrown</title>
    <link rel="icon" href="/logo.svg" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="preview-panel">
      <img src="/logo.svg" alt="" width="44" height="44" />
      <h2>Browser preview</h2>
      <p>The phone app, with its data kept in this browser.</p>
      <button id="sample-button" type="button">Load sample data</button>
      <p id="sample-message" aria-live="polite">
        Adds invented teams and events, with a race in progress. Your own records stay.
      </p>
    </aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
