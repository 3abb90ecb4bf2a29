<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Leafback preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/preview/controls.js"></script>
  </body>
</html>
