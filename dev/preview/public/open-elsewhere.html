<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="dark light" />
    <title>Workout Meal Log</title>
  </head>
  <body style="font-family: sans-serif; padding: 120px 32px; line-height: 1.5">
    <p>This account is open in another tab. For a second phone, use a private window.</p>
    <a href="/">Open it here</a>
  </body>
</html>
