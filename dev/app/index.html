<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bugun</title>
    <link rel="icon" href="../icons/icon.svg" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <header><h1>Bugun</h1></header>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
