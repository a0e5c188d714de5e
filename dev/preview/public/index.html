<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Workout Meal Log</title>
    <link rel="icon" href="/generated/icon.png" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        overflow: clip;
      }
      /* A phone shows neither scrollbars nor focus outlines. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
    <script src="/generated/canvaskit.js"></script>
    <script src="/generated/sql-wasm.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
