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
    <script type="module" src="./main.js"></script>
  </body>
</html>
