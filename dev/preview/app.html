<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Leafback</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar"></div>
    <script src="%BUNDLE_PATH%"></script>
  </body>
</html>
