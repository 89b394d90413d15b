<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Keygreet in development</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="stage"></div>
    <script type="module" src="./stage/main.tsx"></script>
  </body>
</html>
