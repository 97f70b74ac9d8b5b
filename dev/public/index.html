<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Coatbook preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/controls.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/controls/index.bundle?platform=web"></script>
  </body>
</html>
