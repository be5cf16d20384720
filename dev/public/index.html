<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Millimole</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background-color: #0a0a0a;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      ::selection {
        background-color: #ef6f4f66;
      }
    </style>
  </head>
  <body>
    <noscript>Millimole needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
