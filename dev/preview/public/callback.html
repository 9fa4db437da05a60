<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to the app</title>
  </head>
  <body></body>
</html>
