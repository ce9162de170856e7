<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Shoplark</title>
  </head>
  <body>
    <p>You can close this window and return to Shoplark.</p>
    <script src="sign-in-complete.js"></script>
  </body>
</html>
