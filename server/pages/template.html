<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="../assets/logo.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="../assets/styles.css" />
    <!-- Not deferred: the script sets the theme before the first paint. -->
    <script src="../assets/%PAGE_NAME%.js"></script>
  </head>
  <body>
    <noscript>
      <p>Turn on JavaScript in your browser to continue.</p>
      <p lang="ru">Чтобы продолжить, включите JavaScript в браузере.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
